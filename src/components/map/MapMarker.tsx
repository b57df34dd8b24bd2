import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../constants/theme';
import type {Marker} from '../../domain/mapMarkers';
import {useAppTheme} from '../../hooks/useAppTheme';
import type {MapPin, PropertyMapViewProps} from '../../services/interfaces';
import {formatCount} from '../../utils/format';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** A marker must stay near MARKER_SIZE. The list shows the same figures at any text size. */
const MAX_FONT_SCALE = 1.15;
const PILL_HEIGHT = 32;
const OUTLINE_WIDTH = 2;

interface MapMarkerProps extends Pick<PropertyMapViewProps, 'onPinPress' | 'onClusterPress'> {
  marker: Marker<MapPin>;
}

/** A pill with each property's cashflow, or with the number of properties. */
export function MapMarker({marker, onPinPress, onClusterPress}: MapMarkerProps): ReactElement {
  const {colors} = useAppTheme();
  const {cluster, isExpanded} = marker;
  return (
    <View style={styles.marker}>
      <View
        style={[
          styles.outline,
          {backgroundColor: colors.surface, boxShadow: `0 1px 4px ${colors.backdrop}`},
        ]}
      />
      {isExpanded ? (
        cluster.map((pin, index) => (
          <PinSegment
            key={pin.id}
            pin={pin}
            isFirst={index === 0}
            isLast={index === cluster.length - 1}
            onPress={() => onPinPress(pin.id)}
          />
        ))
      ) : (
        <CountSegment pins={cluster} onPress={() => onClusterPress(cluster.map(pin => pin.id))} />
      )}
    </View>
  );
}

interface PinSegmentProps {
  pin: MapPin;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

function PinSegment({pin, isFirst, isLast, onPress}: PinSegmentProps): ReactElement {
  const {colors} = useAppTheme();
  const backgroundColor = pin.tone === 'positive' ? colors.primary : colors.negative;
  return (
    <Touchable aria-label={pin.accessibilityLabel} onPress={onPress} style={styles.target}>
      <View
        style={[styles.segment, isFirst && styles.first, isLast && styles.last, {backgroundColor}]}>
        <AppText
          variant="bodyStrong"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {pin.label}
        </AppText>
      </View>
    </Touchable>
  );
}

function CountSegment({pins, onPress}: {pins: MapPin[]; onPress(): void}): ReactElement {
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
      <View style={[styles.segment, styles.first, styles.last, {backgroundColor: colors.text}]}>
        <Icon name="home" size={16} color="surface" />
        <AppText variant="bodyStrong" color="surface" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCount(pins.length)}
        </AppText>
      </View>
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

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: OUTLINE_WIDTH,
    paddingHorizontal: OUTLINE_WIDTH,
  },
  outline: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PILL_HEIGHT,
    borderRadius: radii.round,
  },
  target: {minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  segment: {
    height: PILL_HEIGHT - 2 * OUTLINE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
  first: {borderTopLeftRadius: PILL_HEIGHT / 2, borderBottomLeftRadius: PILL_HEIGHT / 2},
  last: {borderTopRightRadius: PILL_HEIGHT / 2, borderBottomRightRadius: PILL_HEIGHT / 2},
  lossBadge: {
    position: 'absolute',
    top: 0,
    left: -OUTLINE_WIDTH,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
  },
});
