import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing, type ColorName} from '../../constants/theme';
import type {Cluster} from '../../domain/mapClusters';
import {useAppTheme} from '../../hooks/useAppTheme';
import type {MapPin, PropertyMapViewProps} from '../../services/interfaces';
import {formatCount} from '../../utils/format';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** A marker must stay near MARKER_SIZE. The list shows the same figures at any text size. */
const MAX_FONT_SCALE = 1.15;

interface MapMarkerProps extends Pick<PropertyMapViewProps, 'onPinPress' | 'onClusterPress'> {
  cluster: Cluster<MapPin>;
}

/** One property's cashflow, or the number of properties whose pins overlap. */
export function MapMarker({cluster, onPinPress, onClusterPress}: MapMarkerProps): ReactElement {
  const [firstPin] = cluster;
  return cluster.length === 1 ? (
    <PinMarker pin={firstPin} onPress={() => onPinPress(firstPin.id)} />
  ) : (
    <ClusterMarker pins={cluster} onPress={() => onClusterPress(cluster.map(pin => pin.id))} />
  );
}

function PinMarker({pin, onPress}: {pin: MapPin; onPress(): void}): ReactElement {
  return (
    <Touchable aria-label={pin.accessibilityLabel} onPress={onPress} style={styles.target}>
      <Pill color={pin.tone === 'positive' ? 'primary' : 'negative'}>
        <AppText
          variant="bodyStrong"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {pin.label}
        </AppText>
      </Pill>
    </Touchable>
  );
}

function ClusterMarker({pins, onPress}: {pins: MapPin[]; onPress(): void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const lossCount = pins.filter(pin => pin.tone === 'negative').length;
  const properties = t('common.propertyCount', {count: pins.length});
  const label =
    lossCount > 0
      ? t('map.clusterLabelWithLosses', {properties, lossCount})
      : t('map.clusterLabel', {properties});

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Pill color="text">
        <Icon name="home" size={16} color="surface" />
        <AppText variant="bodyStrong" color="surface" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCount(pins.length)}
        </AppText>
      </Pill>
      {lossCount > 0 && (
        <View
          style={[
            styles.lossBadge,
            {backgroundColor: colors.negative, borderColor: colors.surface},
          ]}>
          <Icon name="minus-thick" size={10} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

function Pill({color, children}: PropsWithChildren<{color: ColorName}>): ReactElement {
  const {colors} = useAppTheme();
  const pillColors = {
    backgroundColor: colors[color],
    borderColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.backdrop}`,
  };
  return <View style={[styles.pill, pillColors]}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 2,
  },
  lossBadge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
  },
});
