import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {spacing, type TextVariant} from '../../constants/theme';
import {OWNERSHIPS, type Ownership} from '../../domain/ownership';
import {type StructureComparison, type TaxLines} from '../../domain/tax/portfolioTax';
import {formatPounds, formatSignedPounds} from '../../utils/format';
import {estimateMinTextWidth} from '../../utils/textWidth';

/** The screen's and the card's padding and borders. */
const HORIZONTAL_INSET = 66;
/** Each amount's share of a row, while it is beside the label. */
const CELL_FRACTION = 0.28;

const NOT_APPLICABLE = '–';
const TAX_ROWS: readonly {name: keyof TaxLines; ownership: Ownership}[] = [
  {name: 'incomeTax', ownership: 'personal'},
  {name: 'financeCostReduction', ownership: 'personal'},
  {name: 'corporationTax', ownership: 'company'},
  {name: 'marginalRelief', ownership: 'company'},
  {name: 'dividendTax', ownership: 'company'},
];

interface CellsProps {
  /** `null` where the line does not apply to that ownership. */
  cells: Record<Ownership, string | null>;
  variant: TextVariant;
  isStacked: boolean;
  highlightedOwnership?: Ownership | null;
}

function Cells({cells, variant, isStacked, highlightedOwnership}: CellsProps): ReactElement {
  return (
    <View style={[styles.cells, isStacked && styles.fullWidth]}>
      {OWNERSHIPS.map(ownership => (
        <AppText
          key={ownership}
          variant={variant}
          color={ownership === highlightedOwnership ? 'positive' : 'text'}
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.growing}>
          {cells[ownership] ?? NOT_APPLICABLE}
        </AppText>
      ))}
    </View>
  );
}

function TableRow({label, ...cellsProps}: CellsProps & {label: string}): ReactElement {
  const {t} = useTranslation();
  const {cells, variant, isStacked} = cellsProps;
  const spokenCells = OWNERSHIPS.filter(ownership => cells[ownership] !== null).map(
    ownership => `${t(`common.ownership.${ownership}`)} ${cells[ownership]}`,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenCells.join(', ')}`}
      style={styles.row}>
      <AppText
        variant={variant}
        color={variant === 'body' ? 'textSecondary' : 'text'}
        style={isStacked ? styles.fullWidth : styles.growing}>
        {label}
      </AppText>
      <Cells {...cellsProps} />
    </View>
  );
}

/** The working of personal ownership beside that of company ownership. */
export function StructureTable({comparison}: {comparison: StructureComparison}): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const {personal, company, betterOwnership} = comparison;

  const profit = formatPounds(personal.lines.profitAfterInterest);
  const taxRows = TAX_ROWS.filter(({name}) => name !== 'marginalRelief' || company.lines[name] > 0);
  const rows = [
    {label: t('tax.lines.profitAfterInterest'), cells: {personal: profit, company: profit}},
    ...taxRows.map(({name, ownership}) => ({
      label: t(`tax.lines.${name}`),
      cells: {
        personal: null,
        company: null,
        [ownership]: formatSignedPounds(comparison[ownership].lines[name]),
      },
    })),
  ];
  const totals = {
    personal: formatPounds(personal.profitAfterTax),
    company: formatPounds(company.profitAfterTax),
  };
  const amounts = rows.flatMap(row => Object.values(row.cells)).filter(text => text !== null);
  const amountWidth = Math.max(
    estimateMinTextWidth(amounts, 'body'),
    estimateMinTextWidth(Object.values(totals), 'subtitle'),
  );
  const isStacked = amountWidth * fontScale > (width - HORIZONTAL_INSET) * CELL_FRACTION;

  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <Cells
          cells={{personal: t('common.ownership.personal'), company: t('common.ownership.company')}}
          variant="bodyStrong"
          isStacked={isStacked}
          highlightedOwnership={betterOwnership}
        />
      </View>
      {rows.map(row => (
        <TableRow key={row.label} {...row} variant="body" isStacked={isStacked} />
      ))}
      <Divider bold />
      <TableRow
        label={t('tax.lines.profitAfterTax')}
        cells={totals}
        variant="subtitle"
        isStacked={isStacked}
        highlightedOwnership={betterOwnership}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
  cells: {width: `${2 * CELL_FRACTION * 100}%`, flexDirection: 'row', gap: spacing.xs},
  fullWidth: {width: '100%'},
  growing: {flex: 1},
});
