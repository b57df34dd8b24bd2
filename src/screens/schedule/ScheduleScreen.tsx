import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Caption} from '../../components/Caption';
import {HeroTiles} from '../../components/HeroTiles';
import {FooterBar} from '../../components/layout/FooterBar';
import {ListScreen} from '../../components/layout/ListScreen';
import {NoPropertiesScreen} from '../../components/NoPropertiesScreen';
import {Notice} from '../../components/Notice';
import {ResultCard} from '../../components/ResultCard';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {isJointlyOwned} from '../../domain/ownership';
import {calculateSchedule} from '../../domain/schedule/schedule';
import {writeScheduleCsv} from '../../domain/schedule/scheduleCsv';
import {useCoverLabel} from '../../hooks/useCoverLabel';
import {useCsvShare} from '../../hooks/useCsvShare';
import {useToday} from '../../hooks/useToday';
import {formatDate, formatPercent, formatPounds} from '../../utils/format';
import {ScheduleCard} from './ScheduleCard';

export function ScheduleScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const getCoverLabel = useCoverLabel();
  const {isSharing, shareCsv} = useCsvShare();
  const schedule = calculateSchedule(usePortfolio().holdings);
  const {holdings, totals} = schedule;

  if (holdings.length === 0) {
    return (
      <NoPropertiesScreen title={t('schedule.emptyTitle')} message={t('schedule.emptyMessage')} />
    );
  }

  const header = (
    <>
      <ResultCard
        label={t('schedule.summaryLabel', {count: holdings.length})}
        value={formatPounds(totals.value)}
        detail={t('schedule.summaryDetail', {
          debt: formatPounds(totals.debt),
          date: formatDate(today),
        })}>
        <HeroTiles
          tiles={[
            {label: t('schedule.ltv'), value: formatPercent(totals.ltv)},
            {label: t('schedule.rent'), value: formatPounds(totals.monthlyRent)},
            {label: t('schedule.cover'), value: getCoverLabel(totals.lenderCover, totals.debt)},
          ]}
        />
      </ResultCard>
      {holdings.some(({property}) => isJointlyOwned(property)) && (
        <Notice message={t('schedule.wholeAmounts')} />
      )}
      {holdings.some(({valuation}) => valuation.isPending) && (
        <Notice tone="warning" icon="timer-sand" message={t('schedule.valuing')} />
      )}
    </>
  );

  return (
    <>
      <ListScreen
        layout="cards"
        items={holdings}
        getKey={({property}) => property.id}
        renderItem={holding => <ScheduleCard holding={holding} />}
        header={header}
        footer={<Caption>{t('schedule.coverNote')}</Caption>}
        hasDisclaimer
      />
      <FooterBar>
        <Button
          icon="export-variant"
          label={t('schedule.share')}
          isLoading={isSharing}
          onPress={() =>
            shareCsv(`portfolio-schedule-${today}.csv`, writeScheduleCsv(schedule, today))
          }
        />
      </FooterBar>
    </>
  );
}
