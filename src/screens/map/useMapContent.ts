import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {usePortfolio} from '../../contexts/PortfolioContext';
import type {Holding} from '../../domain/portfolio';
import {roundToPounds} from '../../domain/rounding';
import type {MapPin} from '../../services/interfaces';
import {formatCompactPounds, formatSignedPounds} from '../../utils/format';

/** From this amount a pin abbreviates its label, to stay within the marker's width. */
const MIN_ABBREVIATED_AMOUNT = 10_000;

export interface MapContent {
  pins: MapPin[];
  locatedHoldings: Holding[];
  unlocatedHoldings: Holding[];
  /** Whether the content is limited to the properties of one cluster. */
  isFiltered: boolean;
}

function formatPinLabel(monthlyCashflow: number): string {
  return Math.abs(monthlyCashflow) < MIN_ABBREVIATED_AMOUNT
    ? formatSignedPounds(monthlyCashflow)
    : `${monthlyCashflow > 0 ? '+' : ''}${formatCompactPounds(monthlyCashflow)}`;
}

function createPin({property, monthlyCashflow}: Holding, t: TFunction): MapPin | null {
  const {id, lat, lng, addressLine} = property;
  if (lat === null || lng === null) {
    return null;
  }
  return {
    id,
    lat,
    lng,
    label: formatPinLabel(monthlyCashflow),
    accessibilityLabel: t('map.pinLabel', {
      address: addressLine,
      amount: formatSignedPounds(monthlyCashflow),
    }),
    tone: roundToPounds(monthlyCashflow) < 0 ? 'negative' : 'positive',
  };
}

function isLocated({property}: Holding): boolean {
  return property.lat !== null && property.lng !== null;
}

/** Returns the selected properties, or the whole portfolio if none of them is on the map. */
export function useMapContent(selectedIds: ReadonlySet<string>): MapContent {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();

  return useMemo(() => {
    const selectedHoldings = ownedHoldings.filter(
      holding => selectedIds.has(holding.property.id) && isLocated(holding),
    );
    const isFiltered = selectedHoldings.length > 0;
    const holdings = isFiltered ? selectedHoldings : ownedHoldings;
    return {
      pins: holdings.flatMap(holding => createPin(holding, t) ?? []),
      locatedHoldings: holdings.filter(isLocated),
      unlocatedHoldings: holdings.filter(holding => !isLocated(holding)),
      isFiltered,
    };
  }, [ownedHoldings, selectedIds, t]);
}
