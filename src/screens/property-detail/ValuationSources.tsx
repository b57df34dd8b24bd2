import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {Icon, type IconName} from '../../components/Icon';
import {Row} from '../../components/layout/Row';
import {TextButton} from '../../components/TextButton';
import {spacing} from '../../constants/theme';
import type {Holding} from '../../domain/portfolio';
import {roundToPounds} from '../../domain/rounding';
import {formatPounds} from '../../utils/format';
import type {EditableHoldingProps} from './types';

interface SourceRowProps {
  icon: IconName;
  title: string;
  description: string;
  value: number | null;
  /** Opens the form at the field that this source lacks. */
  addAction?: {label: string; onPress(): void} | false;
}

function SourceRow({icon, title, description, value, addAction}: SourceRowProps): ReactElement {
  const {t} = useTranslation();
  const valueText = value === null ? '' : formatPounds(value);
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={20} color="textSecondary" />
      <View
        accessible
        role="group"
        aria-label={`${title}: ${[valueText, description].filter(Boolean).join(', ')}`}
        style={styles.text}>
        <Row isWrapping>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="bodyStrong">{valueText}</AppText>
        </Row>
        <Caption>{description}</Caption>
      </View>
      {addAction && (
        <TextButton
          label={t('property.sources.add')}
          accessibilityLabel={addAction.label}
          onPress={addAction.onPress}
          style={styles.addButton}
        />
      )}
    </Row>
  );
}

function describeRegistrySource({property, valuation}: Holding, t: TFunction): string {
  const {status, saleCount} = valuation.market?.registry ?? {status: 'pending', saleCount: 0};
  if (status === 'available' && valuation.market?.priceIndexSeriesId === null) {
    return t('property.sources.registry.unindexed', {count: saleCount});
  }
  if (status === 'available' || status === 'insufficientData') {
    return t(`property.sources.registry.${status}`, {
      count: saleCount,
      type: t(`property.typeNames.${property.type}`),
    });
  }
  return t(
    status === 'failed' && valuation.registryValue !== null
      ? 'property.sources.stale'
      : `property.sources.${status}`,
  );
}

function describeEpcSource({valuation}: Holding, t: TFunction): string {
  const epc = valuation.market?.epc;
  if (epc?.status === 'available') {
    return t('property.sources.epc.available', {
      area: epc.floorAreaM2,
      price: formatPounds(epc.pricePerM2 ?? 0),
    });
  }
  if (epc?.status === 'insufficientData') {
    return t(
      epc.floorAreaM2 === null
        ? 'property.sources.epc.noFloorArea'
        : 'property.sources.epc.tooFewSales',
    );
  }
  return t(
    epc?.status === 'failed' && valuation.epcValue !== null
      ? 'property.sources.stale'
      : `property.sources.${epc?.status ?? 'pending'}`,
  );
}

export function ValuationSources({holding, isReadOnly}: EditableHoldingProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const propertyId = holding.property.id;
  const {registryValue, epcValue, ownValue, indexedPurchasePrice, market} = holding.valuation;
  const lacksFloorArea =
    market?.epc.status === 'insufficientData' && market.epc.floorAreaM2 === null;

  const addFloorArea = (): void =>
    navigation.navigate('PropertyForm', {propertyId, focusedField: 'floorAreaM2'});
  const addOwnValue = (): void =>
    navigation.navigate('PropertyForm', {
      propertyId,
      focusedField: 'ownValue',
      suggestedOwnValue: indexedPurchasePrice
        ? roundToPounds(indexedPurchasePrice.value)
        : undefined,
    });

  return (
    <>
      <SourceRow
        icon="file-document-outline"
        title={t('property.sources.registry.title')}
        description={describeRegistrySource(holding, t)}
        value={registryValue}
      />
      <SourceRow
        icon="floor-plan"
        title={t('property.sources.epc.title')}
        description={describeEpcSource(holding, t)}
        value={epcValue}
        addAction={
          !isReadOnly &&
          lacksFloorArea && {label: t('property.sources.epc.add'), onPress: addFloorArea}
        }
      />
      <SourceRow
        icon="account-outline"
        title={t('property.sources.own.title')}
        description={t(
          ownValue === null ? 'property.sources.own.missing' : 'property.sources.own.available',
        )}
        value={ownValue}
        addAction={
          !isReadOnly &&
          ownValue === null && {label: t('property.sources.own.add'), onPress: addOwnValue}
        }
      />
      {indexedPurchasePrice && (
        <SourceRow
          icon="trending-up"
          title={t('property.sources.indexed.title')}
          description={t('property.sources.indexed.range', {
            low: formatPounds(indexedPurchasePrice.low),
            high: formatPounds(indexedPurchasePrice.high),
            context: holding.valuation.method === 'sources' ? 'crossCheck' : undefined,
          })}
          value={indexedPurchasePrice.value}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  text: {flex: 1},
  title: {flexShrink: 1},
  addButton: {alignItems: 'flex-end', alignSelf: 'center', marginVertical: -spacing.xs},
});
