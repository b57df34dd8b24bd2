import {useTranslation} from 'react-i18next';
import type {IsoTimestamp} from '../domain/types';
import {formatAge} from '../utils/format';
import {useCurrentTime} from './useCurrentTime';

/** Returns a function that formats the age of a timestamp: `2 hours ago` or `just now`. */
export function useAgeLabel(): (timestamp: IsoTimestamp) => string {
  const {t} = useTranslation();
  const now = useCurrentTime();
  return timestamp => formatAge(timestamp, now) ?? t('common.justNow');
}
