import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {StatColumns} from '../../components/StatColumns';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {isJointlyOwned, OWNERSHIPS} from '../../domain/ownership';
import {
  calculatePortfolioTax,
  filterByOwnership,
  type TaxScenario,
} from '../../domain/tax/portfolioTax';
import {formatPounds} from '../../utils/format';

export function CurrentOwnershipCard({scenario}: {scenario: TaxScenario}): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const {totalTax, profitAfterTax} = calculatePortfolioTax(scenario);
  const hasJointProperty = ownedHoldings.some(({property}) => isJointlyOwned(property));
  const descriptions = OWNERSHIPS.flatMap(ownership => {
    const count = filterByOwnership(ownedHoldings, ownership).length;
    return count > 0 ? t(`tax.asOwned.${ownership}`, {count}) : [];
  });

  return (
    <Card title={t('tax.asOwned.title')}>
      <StatColumns
        stats={[
          {label: t('tax.asOwned.tax'), value: formatPounds(totalTax)},
          {
            label: t('tax.asOwned.profitAfterTax'),
            value: formatPounds(profitAfterTax),
            valueColor: profitAfterTax < 0 ? 'negative' : 'text',
          },
        ]}
      />
      <Caption>
        {[...descriptions, ...(hasJointProperty ? [t('tax.asOwned.share')] : [])].join(' ')}
      </Caption>
    </Card>
  );
}
