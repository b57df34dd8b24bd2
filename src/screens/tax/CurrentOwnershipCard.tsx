import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Columns} from '../../components/layout/Columns';
import {Stat} from '../../components/Stat';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {
  calculatePortfolioTax,
  filterByOwnership,
  OWNERSHIPS,
  type TaxScenario,
} from '../../domain/tax/portfolioTax';
import {formatPounds} from '../../utils/format';

export function CurrentOwnershipCard({scenario}: {scenario: TaxScenario}): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const {totalTax, profitAfterTax} = calculatePortfolioTax(scenario);
  const hasSharedProperty = ownedHoldings.some(({property}) => property.ownershipSharePct < 100);
  const descriptions = OWNERSHIPS.flatMap(ownership => {
    const count = filterByOwnership(ownedHoldings, ownership).length;
    return count > 0 ? t(`tax.asOwned.${ownership}`, {count}) : [];
  });

  return (
    <Card title={t('tax.asOwned.title')}>
      <Columns minColumnWidth={120}>
        <Stat label={t('tax.asOwned.tax')} value={formatPounds(totalTax)} />
        <Stat
          label={t('tax.asOwned.profitAfterTax')}
          value={formatPounds(profitAfterTax)}
          valueColor={profitAfterTax < 0 ? 'negative' : 'text'}
        />
      </Columns>
      <AppText variant="caption" color="textSecondary">
        {[...descriptions, ...(hasSharedProperty ? [t('tax.asOwned.share')] : [])].join(' ')}
      </AppText>
    </Card>
  );
}
