import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FieldMessage} from '../../components/fields/FieldFrame';
import {useFormField} from '../../components/forms/useFormField';
import {Icon} from '../../components/Icon';
import {Columns} from '../../components/layout/Columns';
import {Touchable} from '../../components/Touchable';
import {PROPERTY_TYPE_ICONS} from '../../constants/icons';
import {radii, spacing} from '../../constants/theme';
import {useServices} from '../../contexts/ServicesContext';
import {PROPERTY_TYPES} from '../../domain/validation/propertySchema';
import {useAppTheme} from '../../hooks/useAppTheme';

const MIN_TILE_WIDTH = 58;

export function PropertyTypeField(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {haptics} = useServices();
  const field = useFormField({name: 'type'});

  function selectType(type: string): void {
    haptics.trigger('selection');
    field.setValue(type);
  }

  return (
    <View ref={field.viewRef} collapsable={false}>
      <View role="radiogroup" aria-label={field.messageProps.label}>
        <Columns maxColumnCount={PROPERTY_TYPES.length} minColumnWidth={MIN_TILE_WIDTH} gap={6}>
          {PROPERTY_TYPES.map(type => {
            const isSelected = field.value === type;
            const label = t(`common.propertyTypes.${type}`);
            const contentColor = isSelected ? 'positive' : 'text';
            const tileColors = {
              backgroundColor: colors[isSelected ? 'positiveContainer' : 'surfaceMuted'],
              borderColor: colors[isSelected ? 'primary' : 'surfaceMuted'],
            };
            return (
              <Touchable
                key={type}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => selectType(type)}
                style={[styles.tile, tileColors]}>
                <Icon name={PROPERTY_TYPE_ICONS[type]} color={contentColor} />
                <AppText variant="captionStrong" color={contentColor}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </Columns>
      </View>
      <FieldMessage {...field.messageProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 2,
  },
});
