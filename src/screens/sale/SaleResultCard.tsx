import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultCard} from '../../components/ResultCard';
import {isJointlyOwned} from '../../domain/ownership';
import type {SaleResult} from '../../domain/sale';
import type {Property} from '../../domain/types';
import {formatPounds} from '../../utils/format';

interface SaleResultCardProps {
  property: Property;
  /** `null` while an input is invalid. */
  sale: SaleResult | null;
}

export function SaleResultCard({property, sale}: SaleResultCardProps): ReactElement {
  const {t} = useTranslation();
  const {addressLine: address, ownershipSharePct: share} = property;

  if (sale === null) {
    return (
      <ResultCard
        label={address}
        value={t('sale.result.invalid')}
        detail={t('sale.result.invalidDetail')}
      />
    );
  }
  const isShortfall = sale.netCash < 0;
  const taxDetail = t(`sale.result.${sale.tax.kind}.detail`);
  return (
    <ResultCard
      label={t(`sale.result.${sale.tax.kind}.${isShortfall ? 'shortfall' : 'proceeds'}`, {address})}
      value={formatPounds(Math.abs(sale.netCash))}
      valueColor={isShortfall ? 'onHeroNegative' : 'onHero'}
      detail={
        isJointlyOwned(property) ? `${t('sale.result.share', {share})} · ${taxDetail}` : taxDetail
      }
    />
  );
}
