import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Columns} from '../../components/layout/Columns';
import {Stat} from '../../components/Stat';
import type {Figures} from '../../domain/portfolio';
import {roundToPounds} from '../../domain/rounding';
import {isBelowMinimumCover, type StressResult} from '../../domain/stress';
import {useCoverLabel} from '../../hooks/useCoverLabel';
import {formatSignedPounds} from '../../utils/format';
import {estimateMinTextWidth} from '../../utils/textWidth';

const MIN_COLUMN_WIDTH = 118;

interface StressSummaryCardProps {
  stressResult: StressResult;
  currentTotals: Figures;
}

export function StressSummaryCard({
  stressResult,
  currentTotals,
}: StressSummaryCardProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'stress'});
  const getCoverLabel = useCoverLabel();
  const {totals, negativeCashflowCount} = stressResult;
  const cover = getCoverLabel(totals.interestCover, currentTotals.debt);
  const lenderCover = getCoverLabel(totals.lenderCover, currentTotals.debt);
  const margin = formatSignedPounds(totals.margin);
  const valueVariant = Math.max(cover.length, margin.length) > 8 ? 'title' : 'headline';
  return (
    <Card variant="hero">
      <Columns
        minColumnWidth={Math.max(
          MIN_COLUMN_WIDTH,
          estimateMinTextWidth([cover, margin], valueVariant),
        )}>
        <Stat
          isOnHero
          label={t('cover')}
          value={cover}
          valueVariant={valueVariant}
          valueColor={isBelowMinimumCover(totals.interestCover) ? 'onHeroNegative' : 'onHero'}
          detail={
            currentTotals.debt > 0
              ? t('today', {value: getCoverLabel(currentTotals.interestCover, currentTotals.debt)})
              : undefined
          }
        />
        <Stat
          isOnHero
          label={t('margin')}
          value={margin}
          valueVariant={valueVariant}
          valueColor={roundToPounds(totals.margin) < 0 ? 'onHeroNegative' : 'onHero'}
          detail={t('today', {value: formatSignedPounds(currentTotals.monthlyCashflow)})}
        />
      </Columns>
      <AppText color="onHeroSecondary">
        {t('negativeCount', {count: negativeCashflowCount})}
        {lenderCover !== cover && ` ${t('lenderCoverSentence', {cover: lenderCover})}`}
      </AppText>
    </Card>
  );
}
