import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useLastDefined} from '../../components/forms/useLastDefined';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {useRecordForm} from '../../components/forms/useRecordForm';
import {useConfirmation} from '../../contexts/ConfirmationContext';
import {useToast} from '../../contexts/ToastContext';
import type {Mortgage, Property} from '../../domain/types';
import {resolveBalance} from '../../domain/validation/mortgageEdit';
import {
  createMortgageFormSchema,
  type MortgageTerms,
  type MortgageValues,
} from '../../domain/validation/mortgageSchema';
import {useAccountActions, useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useReminderPermissionRequest} from '../../hooks/useNotificationPermission';
import {useToday} from '../../hooks/useToday';
import {LIMITS} from '../../services/generated/limits';
import {NEW_MORTGAGE_VALUES, toMortgageValues} from './mortgageValues';

/** Why the mortgage cannot be saved. */
export type SaveBlocker = 'propertyDeleted' | 'readOnly' | 'limitReached';

interface MortgageEditor {
  form: UseFormReturn<MortgageValues, unknown, MortgageTerms>;
  /** These two keep their last value if the record is deleted while the form is open. */
  property: Property | undefined;
  mortgage: Mortgage | undefined;
  isDeletedElsewhere: boolean;
  saveBlocker: SaveBlocker | null;
  saveTerms(terms: MortgageTerms): Promise<void>;
  confirmDeletion(): Promise<void>;
}

export function useMortgageEditor(
  propertyId: string,
  mortgageId: string | undefined,
): MortgageEditor {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {showToast} = useToast();
  const requestConfirmation = useConfirmation();
  const requestReminderPermission = useReminderPermissionRequest();
  const {saveMortgage, deleteMortgage} = useAccountActions();
  const {readOnlyPropertyIds} = useEntitlement();
  const savedProperty = useAccountState(state =>
    state.properties.find(({id}) => id === propertyId),
  );
  const mortgages = useAccountState(state => state.mortgages).filter(
    mortgage => mortgage.propertyId === propertyId,
  );
  const savedMortgage = mortgages.find(({id}) => id === mortgageId);
  const property = useLastDefined(savedProperty);
  const mortgage = useLastDefined(savedMortgage);
  // One id for every attempt, so that a repeated save cannot create two mortgages.
  const [newMortgageId] = useState(() => createUuid());
  const [isDeleting, setIsDeleting] = useState(false);

  const savedFixEnd = mortgage?.fixEnd ?? null;
  const schema = useMemo(() => createMortgageFormSchema(today, savedFixEnd), [today, savedFixEnd]);
  const form = useRecordForm(
    schema,
    mortgage ? toMortgageValues(mortgage, today) : NEW_MORTGAGE_VALUES,
  );
  const {allowLeaving} = useLeaveGuard(form.formState.isDirty);

  function getSaveBlocker(): SaveBlocker | null {
    if (!savedProperty) {
      return 'propertyDeleted';
    }
    if (readOnlyPropertyIds.has(propertyId)) {
      return 'readOnly';
    }
    const mortgageCount = mortgages.filter(({id}) => id !== newMortgageId).length;
    return !savedMortgage && mortgageCount >= LIMITS.maxMortgagesPerProperty
      ? 'limitReached'
      : null;
  }

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function saveTerms(terms: MortgageTerms): Promise<void> {
    await saveMortgage(savedMortgage?.id ?? newMortgageId, {
      ...terms,
      ...resolveBalance(terms, mortgage, today),
      propertyId,
    });
    closeForm();
    if (terms.fixEnd !== null && terms.fixEnd > today) {
      void requestReminderPermission();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('forms.mortgage.deleteTitle'),
      message: t('forms.mortgage.deleteMessage', {
        lender: mortgage?.lender,
        address: property?.addressLine,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !mortgage) {
      return;
    }
    setIsDeleting(true);
    try {
      await deleteMortgage(mortgage.id);
      showToast(t('forms.mortgage.deleted'), 'positive');
      closeForm();
    } catch {
      setIsDeleting(false);
      showToast(t('common.saveFailed'), 'negative');
    }
  }

  return {
    form,
    property,
    mortgage,
    isDeletedElsewhere: mortgage !== undefined && !savedMortgage && !isDeleting,
    saveBlocker: getSaveBlocker(),
    saveTerms,
    confirmDeletion,
  };
}
