import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {clamp} from 'date-fns';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, Platform, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {Row} from '../components/layout/Row';
import {TextButton} from '../components/TextButton';
import {radii, spacing} from '../constants/theme';
import {toIsoDate, toLocalDate} from '../domain/dates';
import {useAppTheme} from '../hooks/useAppTheme';
import type {DatePickerProps} from '../services/interfaces';

const MONDAY = 1;

interface PickerDates {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

/** The pickers work in the device's time zone, so every date is converted in that zone. */
function getPickerDates({
  initialDate,
  minimumDate = '1900-01-01',
  maximumDate = '2100-12-31',
}: DatePickerProps): PickerDates {
  const start = toLocalDate(minimumDate);
  const end = toLocalDate(maximumDate);
  // iOS shows the nearest allowed date without reporting a change.
  return {
    value: clamp(toLocalDate(initialDate), {start, end}),
    minimumDate: start,
    maximumDate: end,
  };
}

export function DatePicker(props: DatePickerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return Platform.OS === 'android' ? (
    <DatePickerDialog {...props} />
  ) : (
    <DatePickerSheet {...props} />
  );
}

/** Uses the imperative API, because the component reopens the dialog when a callback changes. */
function DatePickerDialog(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(toIsoDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const [pickerDates] = useState(() => getPickerDates(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...pickerDates,
      mode: 'date',
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [pickerDates]);

  return null;
}

/** Uses a native modal, which unlike a Paper portal can cover a modal form. */
function DatePickerSheet(props: DatePickerProps): ReactElement {
  const {title, onConfirm, onCancel} = props;
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const paddingBottom = useSafeAreaInsets().bottom;
  const pickerDates = getPickerDates(props);
  const [date, setDate] = useState(pickerDates.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, {backgroundColor: colors.backdrop}]}>
        <Pressable accessible={false} onPress={onCancel} style={styles.backdrop} />
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.sheet, {backgroundColor: colors.surface, paddingBottom}]}>
          <Row>
            <TextButton label={t('common.cancel')} color="textSecondary" onPress={onCancel} />
            <AppText role="heading" variant="subtitle" align="center" style={styles.title}>
              {title}
            </AppText>
            <TextButton label={t('common.done')} onPress={() => onConfirm(toIsoDate(date))} />
          </Row>
          <DateTimePicker
            {...pickerDates}
            value={date}
            mode="date"
            display="spinner"
            locale="en-GB"
            textColor={colors.text}
            onValueChange={(_event, pickedDate) => setDate(pickedDate)}
            style={styles.picker}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1},
  sheet: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  title: {flex: 1},
  picker: {alignSelf: 'center'},
});
