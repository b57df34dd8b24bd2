import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstDateOfMonth} from '../../domain/dates';
import {formatMonth} from '../../utils/format';

export interface ChartSelection {
  firstMonthIndex: number;
  pointIndex: number;
  isToday: boolean;
  /** `March 2025` or `Today` */
  dateLabel: string;
  selectPoint(pointIndex: number): void;
}

/** Holds the marker of a chart with one point per month. The last point is today. */
export function useChartSelection(firstMonthIndex: number, pointCount: number): ChartSelection {
  const {t} = useTranslation();
  const [selectedMonthIndex, setSelectedMonthIndex] = useState<number | null>(null);
  const lastPointIndex = pointCount - 1;
  const isToday = selectedMonthIndex === null || selectedMonthIndex < firstMonthIndex;

  return {
    firstMonthIndex,
    pointIndex: isToday ? lastPointIndex : selectedMonthIndex - firstMonthIndex,
    isToday,
    dateLabel: isToday ? t('charts.today') : formatMonth(getFirstDateOfMonth(selectedMonthIndex)),
    selectPoint: pointIndex =>
      setSelectedMonthIndex(pointIndex < lastPointIndex ? firstMonthIndex + pointIndex : null),
  };
}
