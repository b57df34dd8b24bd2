import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ResultCard} from '../../components/ResultCard';
import {calculateRefinanceTotals, type RefinanceOption} from '../../domain/refinance';
import {formatPounds} from '../../utils/format';

export function RefinanceSummaryCard({options}: {options: RefinanceOption[]}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'refinance.summary'});
  const {annualSaving, releasableEquity, rentLimitedEquity, exitCharge} =
    calculateRefinanceTotals(options);
  const hasSaving = annualSaving > 0;
  const caveats = [
    exitCharge > 0 && t('exitCharge', {amount: formatPounds(exitCharge)}),
    rentLimitedEquity < releasableEquity &&
      t('rentLimit', {amount: formatPounds(rentLimitedEquity)}),
  ].filter(Boolean);
  return (
    <ResultCard
      label={t(hasSaving ? 'savingLabel' : 'noSavingLabel')}
      value={hasSaving ? t('saving', {amount: formatPounds(annualSaving)}) : t('noSaving')}
      detail={
        releasableEquity > 0
          ? t(hasSaving ? 'release' : 'releaseOnly', {amount: formatPounds(releasableEquity)})
          : undefined
      }
      detailColor="onHeroPositive">
      {caveats.length > 0 && (
        <AppText variant="caption" color="onHeroSecondary">
          {caveats.join(' ')}
        </AppText>
      )}
    </ResultCard>
  );
}
