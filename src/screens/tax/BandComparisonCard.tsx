import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {spacing, type ColorName} from '../../constants/theme';
import {OWNERSHIPS, type Ownership} from '../../domain/ownership';
import {EXPLICIT_TAX_BANDS} from '../../domain/tax/bands';
import {
  compareStructures,
  getPortfolioTaxBand,
  type StructureComparison,
  type TaxScenario,
} from '../../domain/tax/portfolioTax';
import {useAppTheme} from '../../hooks/useAppTheme';
import {formatPounds} from '../../utils/format';
import {estimateMinTextWidth} from '../../utils/textWidth';

const BAR_COLORS: Record<Ownership, ColorName> = {personal: 'text', company: 'primary'};

interface BarProps {
  ownership: Ownership;
  amount: number;
  largestAmount: number;
  /** Reserved in every row, so that all bars share one scale. */
  labelWidth: number;
}

/** A loss is drawn as an outline, so that it cannot be read as a profit of the same size. */
function Bar({ownership, amount, largestAmount, labelWidth}: BarProps): ReactElement {
  const {colors} = useAppTheme();
  const color = colors[BAR_COLORS[ownership]];
  const widthPct = (Math.abs(amount) / largestAmount) * 100;
  return (
    <Row style={[styles.leadingRow, {paddingRight: labelWidth + spacing.sm}]}>
      <View
        style={[
          styles.bar,
          {width: `${widthPct}%`, borderColor: color},
          amount > 0 && {backgroundColor: color},
        ]}
      />
      <AppText
        variant="caption"
        color={amount < 0 ? 'negative' : 'textSecondary'}
        style={{minWidth: labelWidth}}>
        {formatPounds(amount)}
      </AppText>
    </Row>
  );
}

function Legend(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {OWNERSHIPS.map(ownership => (
        <View key={ownership} style={styles.legendItem}>
          <View style={[styles.swatch, {backgroundColor: colors[BAR_COLORS[ownership]]}]} />
          <Caption>{t(`common.ownership.${ownership}`)}</Caption>
        </View>
      ))}
    </View>
  );
}

interface BandComparisonCardProps {
  scenario: TaxScenario;
  comparison: StructureComparison;
}

export function BandComparisonCard({scenario, comparison}: BandComparisonCardProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {taxpayer} = scenario;
  const userBand = getPortfolioTaxBand(scenario);
  const bands = EXPLICIT_TAX_BANDS.map(taxBand => {
    const {personal, company} = compareStructures({...scenario, taxpayer: {...taxpayer, taxBand}});
    return {taxBand, personal: personal.profitAfterTax, company: company.profitAfterTax};
  });
  const matchesComparison = bands.some(
    band =>
      band.taxBand === userBand &&
      band.personal === comparison.personal.profitAfterTax &&
      band.company === comparison.company.profitAfterTax,
  );
  const amounts = bands.flatMap(band => [band.personal, band.company]);
  const largestAmount = Math.max(1, ...amounts.map(Math.abs));
  const labelWidth =
    estimateMinTextWidth(amounts.map(formatPounds), 'caption') * Math.min(fontScale, 2) +
    spacing.sm;

  return (
    <Card title={t('tax.byBand.title')} accessory={<Legend />}>
      {bands.map(band => (
        <View
          key={band.taxBand}
          accessible
          role="group"
          aria-label={t(
            band.taxBand === userBand ? 'tax.byBand.userSummary' : 'tax.byBand.summary',
            {
              band: t(`tax.bands.${band.taxBand}`),
              personal: formatPounds(band.personal),
              company: formatPounds(band.company),
            },
          )}>
          <Stack gap={spacing.xs}>
            <Row style={styles.leadingRow}>
              <AppText variant="bodyStrong">{t(`tax.bands.${band.taxBand}`)}</AppText>
              {band.taxBand === userBand && <Badge tone="positive" label={t('tax.byBand.you')} />}
            </Row>
            {OWNERSHIPS.map(ownership => (
              <Bar
                key={ownership}
                ownership={ownership}
                amount={band[ownership]}
                largestAmount={largestAmount}
                labelWidth={labelWidth}
              />
            ))}
          </Stack>
        </View>
      ))}
      <Caption>
        {t(matchesComparison ? 'tax.byBand.caption' : 'tax.byBand.differenceCaption')}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  leadingRow: {justifyContent: 'flex-start', columnGap: spacing.sm},
  bar: {height: 12, borderRadius: 4, borderWidth: 1.5},
  legend: {flexDirection: 'row', gap: spacing.md},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  swatch: {width: 8, height: 8, borderRadius: 4},
});
