import {getHeader} from '../import/columns';
import {type CsvCell, writeCsv} from '../import/csv';
import type {MortgagePosition} from '../mortgage';
import type {Figures, Holding} from '../portfolio';
import {roundToPence} from '../rounding';
import type {IsoDate} from '../types';
import type {Schedule} from './schedule';

const TYPE_LABELS = {
  flat: 'Flat',
  terraced: 'Terraced',
  semi: 'Semi-detached',
  detached: 'Detached',
};
const OWNERSHIP_LABELS = {personal: 'Personal', company: 'Company'};
const RATE_TYPE_LABELS = {fixed: 'Fixed', tracker: 'Tracker', variable: 'Variable'};

/** What one row describes. The totals row has `figures` alone. */
interface ScheduleRow {
  holding?: Holding;
  position?: MortgagePosition;
  /** Set on a property's first row only, so that a column's sum counts the property once. */
  figures?: Figures;
}

type ScheduleColumn = [header: string, getCell: (row: ScheduleRow) => CsvCell | undefined];

function writePercent(percent: number | null): CsvCell {
  return percent === null ? null : `${percent}%`;
}

function writeRatio(fraction: number, decimalCount: number): CsvCell {
  return `${(fraction * 100).toFixed(decimalCount)}%`;
}

function createColumns(today: IsoDate): ScheduleColumn[] {
  return [
    [getHeader('addressLine'), ({holding}) => holding?.property.addressLine ?? 'Total'],
    [getHeader('postcode'), ({holding}) => holding?.property.postcode],
    [
      getHeader('ownership'),
      ({holding}) => holding && OWNERSHIP_LABELS[holding.property.ownership],
    ],
    [
      getHeader('ownershipSharePct'),
      ({holding}) => holding && writePercent(holding.property.ownershipSharePct),
    ],
    [getHeader('type'), ({holding}) => holding && TYPE_LABELS[holding.property.type]],
    [getHeader('bedrooms'), ({holding}) => holding?.property.bedrooms],
    [getHeader('purchaseDate'), ({holding}) => holding?.property.purchaseDate],
    [
      getHeader('purchasePrice'),
      ({holding, figures}) => figures && holding?.property.purchasePrice,
    ],
    [getHeader('ownValue'), ({figures}) => figures?.value],
    [
      'Value Date',
      ({holding, figures}) =>
        figures && holding && (holding.valuation.market?.computedAt?.slice(0, 10) ?? today),
    ],
    [getHeader('monthlyRent'), ({figures}) => figures?.monthlyRent],
    [getHeader('lender'), ({position}) => position?.mortgage.lender],
    [getHeader('balance'), ({position, figures}) => position?.balance ?? figures?.debt],
    [getHeader('ratePct'), ({position}) => position && writePercent(position.mortgage.ratePct)],
    [
      getHeader('rateType'),
      ({position}) => position && RATE_TYPE_LABELS[position.mortgage.rateType],
    ],
    [
      getHeader('repayment'),
      ({position}) => position && (position.mortgage.repayment ? 'Repayment' : 'Interest only'),
    ],
    [getHeader('fixEnd'), ({position}) => position?.mortgage.fixEnd],
    [
      getHeader('followOnRatePct'),
      ({position}) => position && writePercent(position.mortgage.followOnRatePct),
    ],
    [getHeader('termEnd'), ({position}) => position?.mortgage.termEnd],
    ['Rate Paid Today', ({position}) => position && writePercent(position.ratePct)],
    [
      'Monthly Payment',
      ({position, figures}) => position?.monthlyPayment ?? figures?.monthlyPayment,
    ],
    ['LTV', ({figures}) => figures && writeRatio(figures.ltv, 1)],
    ['Interest Cover', ({figures}) => figures?.lenderCover],
    ['Gross Yield', ({figures}) => figures && writeRatio(figures.grossYield, 2)],
  ];
}

function createHoldingRows(holding: Holding): ScheduleRow[] {
  const [firstPosition, ...otherPositions] = holding.positions;
  return [
    {holding, position: firstPosition, figures: holding},
    ...otherPositions.map(position => ({holding, position})),
  ];
}

/** Writes one row per mortgage, or per property without one, then the totals. */
export function writeScheduleCsv({holdings, totals}: Schedule, today: IsoDate): string {
  const columns = createColumns(today);
  const rows = [...holdings.flatMap(createHoldingRows), {figures: totals}];
  const writeRow = (row: ScheduleRow): CsvCell[] =>
    columns.map(([, getCell]) => {
      const cell = getCell(row) ?? null;
      return typeof cell === 'number' ? roundToPence(cell) : cell;
    });
  return writeCsv([columns.map(([header]) => header), ...rows.map(writeRow)]);
}
