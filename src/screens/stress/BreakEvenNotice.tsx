import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {findBreakEven, MAX_BREAK_EVEN_RISE_PCT} from '../../domain/stress';

export function BreakEvenNotice({voidMonthCount}: {voidMonthCount: number}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'stress.breakEven'});
  const {ownedHoldings} = usePortfolio();
  const breakEven = useMemo(
    () => findBreakEven(ownedHoldings, voidMonthCount),
    [ownedHoldings, voidMonthCount],
  );
  const points =
    breakEven.kind === 'atRise' ? breakEven.rateRisePct.toFixed(2) : MAX_BREAK_EVEN_RISE_PCT;
  return (
    <Notice
      tone={breakEven.kind === 'alreadyNegative' ? 'warning' : 'positive'}
      icon="scale-balance"
      message={t(breakEven.kind, {points, voids: t('voids', {count: voidMonthCount})})}
    />
  );
}
