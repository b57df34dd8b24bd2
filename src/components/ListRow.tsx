import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type ColorName, type Tone} from '../constants/theme';
import {useTextScaledWidth} from '../hooks/useTextScaledWidth';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Touchable} from './Touchable';

/** Below this text-scaled width, the icon shrinks. */
const MIN_WIDTH_FOR_FULL_ICON = 350;
/** Below this one, the text takes the icon's space and the accessory moves under it. */
const MIN_WIDTH_FOR_COLUMNS = 250;

interface ListRowProps extends PropsWithChildren {
  icon?: IconName;
  tone?: Tone;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
  /** Defaults to whether the row is pressable and has no accessory. */
  hasChevron?: boolean;
  onPress?(): void;
}

/** A round icon, a title and a subtitle. `children` appear below the subtitle. */
export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  accessory,
  onPress,
  hasChevron = Boolean(onPress) && !accessory,
  children,
}: ListRowProps): ReactElement {
  const width = useTextScaledWidth();
  const isStacked = width < MIN_WIDTH_FOR_COLUMNS;
  const content = (
    <>
      {icon && !isStacked && (
        <IconCircle icon={icon} tone={tone} size={width < MIN_WIDTH_FOR_FULL_ICON ? 36 : 44} />
      )}
      <View style={styles.text}>
        <AppText variant="subtitle" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
        {children}
        {isStacked && <View style={styles.stackedAccessory}>{accessory}</View>}
      </View>
      {!isStacked && accessory}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  stackedAccessory: {alignItems: 'flex-end'},
});
