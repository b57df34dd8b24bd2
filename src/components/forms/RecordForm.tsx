import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {FormProvider, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View, type ScrollView} from 'react-native';
import {spacing} from '../../constants/theme';
import {useServices} from '../../contexts/ServicesContext';
import {FIELD_NAMES} from '../../domain/validation/fieldNames';
import {Button} from '../Button';
import {FormScreen} from '../layout/FormScreen';
import {Notice} from '../Notice';
import {TextButton} from '../TextButton';
import {ScrollToViewContext} from './useFormField';

const LISTED_ERROR_COUNT = 2;

interface RecordFormProps<Values extends FieldValues, Fields> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Fields>;
  submitLabel: string;
  /** A rejection is shown as a failed save, and the form keeps its values. */
  onSubmit(fields: Fields): Promise<void> | void;
  /** Shown above the button. It must explain `isBlocked`. */
  notice?: ReactNode;
  isBlocked?: boolean;
}

/** A scrolling form. While errors disable its button, a link above the button leads to them. */
export function RecordForm<Values extends FieldValues, Fields>({
  form,
  submitLabel,
  onSubmit,
  notice,
  isBlocked = false,
  children,
}: RecordFormProps<Values, Fields>): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const {errors, isSubmitting} = form.formState;
  const errorLabels = FIELD_NAMES.filter(name => name in errors).map(name =>
    t(`forms.labels.${name}`),
  );
  const unlistedCount = errorLabels.length - LISTED_ERROR_COUNT;

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({y: top}),
      );
    }
  }, []);

  async function saveFields(fields: Fields): Promise<void> {
    Keyboard.dismiss();
    setHasSaveFailed(false);
    try {
      await onSubmit(fields);
      haptics.trigger('success');
    } catch {
      setHasSaveFailed(true);
      haptics.trigger('error');
    }
  }

  const footer = (
    <>
      {notice}
      {hasSaveFailed && <Notice tone="negative" message={t('common.saveFailed')} />}
      {errorLabels.length > 0 && (
        <TextButton
          color="negative"
          label={t(unlistedCount > 0 ? 'forms.checkManyFields' : 'forms.checkFields', {
            fields: errorLabels.slice(0, LISTED_ERROR_COUNT).join(', '),
            count: unlistedCount,
          })}
          onPress={() => form.trigger(undefined, {shouldFocus: true})}
          style={styles.errorLink}
        />
      )}
      <Button
        label={submitLabel}
        disabled={isBlocked || errorLabels.length > 0}
        isLoading={isSubmitting}
        onPress={form.handleSubmit(saveFields, () => haptics.trigger('error'))}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollToViewContext value={scrollToView}>
        <FormScreen scrollViewRef={scrollViewRef} footer={footer}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </FormScreen>
      </ScrollToViewContext>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  errorLink: {alignSelf: 'center', marginTop: -spacing.md, marginBottom: -spacing.sm},
});
