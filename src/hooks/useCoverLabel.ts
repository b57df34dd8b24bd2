import {useTranslation} from 'react-i18next';
import {formatCover} from '../utils/format';

/** Returns a function that formats an interest cover, including why there is none. */
export function useCoverLabel(): (cover: number | null, debt: number) => string {
  const {t} = useTranslation();
  return (cover, debt) => {
    if (cover !== null) {
      return formatCover(cover);
    }
    return t(debt > 0 ? 'common.noInterest' : 'common.noMortgage');
  };
}
