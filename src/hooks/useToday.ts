import {toIsoDate} from '../domain/dates';
import type {IsoDate} from '../domain/types';
import {useCurrentTime} from './useCurrentTime';

export function useToday(): IsoDate {
  return toIsoDate(useCurrentTime());
}
