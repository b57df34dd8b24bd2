import {useTranslation} from 'react-i18next';
import {roundToPounds} from '../domain/rounding';
import {formatPounds} from '../utils/format';

/** Returns a function that formats a change in a monthly payment: `£436 more a month`. */
export function usePaymentChangeLabel(): (monthlyChange: number) => string {
  const {t} = useTranslation();
  return monthlyChange => {
    if (roundToPounds(monthlyChange) === 0) {
      return t('common.paymentChange.same');
    }
    return t(monthlyChange > 0 ? 'common.paymentChange.more' : 'common.paymentChange.less', {
      amount: formatPounds(Math.abs(monthlyChange)),
    });
  };
}
