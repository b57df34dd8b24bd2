import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import type {SaleResult} from '../../domain/sale';
import {formatDate, formatPounds} from '../../utils/format';

export function ErcReductionNotice({sale}: {sale: SaleResult}): ReactElement | null {
  const {t} = useTranslation();
  if (sale.ercReduction === null) {
    return null;
  }
  const {lastDate, reducedErc} = sale.ercReduction;
  const ercLineAmount = sale.lines.find(line => line.name === 'erc')?.amount ?? 0;
  return (
    <Notice
      tone="positive"
      icon="lightbulb-on-outline"
      message={t(reducedErc === 0 ? 'sale.erc.ends' : 'sale.erc.falls', {
        date: formatDate(lastDate),
        charge: formatPounds(-ercLineAmount),
        reducedCharge: formatPounds(reducedErc),
      })}
    />
  );
}
