import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultCard} from '../../components/ResultCard';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {filterByOwnership, type StructureComparison} from '../../domain/tax/portfolioTax';
import {formatPounds} from '../../utils/format';

export function StructureResultCard({comparison}: {comparison: StructureComparison}): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const {betterOwnership, companyAdvantage, personal} = comparison;

  if (betterOwnership === null) {
    return (
      <ResultCard
        label={t('tax.result.equal')}
        value={t('common.perYear', {amount: formatPounds(personal.profitAfterTax)})}
        detail={t('tax.result.equalDetail')}
      />
    );
  }
  const requiresTransfer =
    filterByOwnership(ownedHoldings, betterOwnership).length < ownedHoldings.length;
  return (
    <ResultCard
      label={t(`tax.result.${betterOwnership}.label`)}
      value={t('tax.result.morePerYear', {amount: formatPounds(Math.abs(companyAdvantage))})}
      detail={t(`tax.result.${betterOwnership}.${requiresTransfer ? 'beforeTransfer' : 'asOwned'}`)}
    />
  );
}
