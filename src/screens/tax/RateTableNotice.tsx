import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import type {RateTable} from '../../domain/types';

interface RateTableNoticeProps {
  taxYear: string;
  rateTable: RateTable;
}

/** Says when the rates used for `taxYear` belong to another year, or are not yet law. */
export function RateTableNotice({taxYear, rateTable}: RateTableNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const sentences = [
    rateTable.taxYear !== taxYear &&
      t('tax.rates.substitute', {taxYear, tableYear: rateTable.taxYear}),
    rateTable.isProvisional && t('tax.rates.provisional', {taxYear: rateTable.taxYear}),
  ].filter(Boolean);
  return sentences.length > 0 ? <Notice tone="warning" message={sentences.join(' ')} /> : null;
}
