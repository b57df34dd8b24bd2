import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../../contexts/ConfirmationContext';

interface LeaveGuard {
  /** Disables the confirmation. Call it once the changes are saved. */
  allowLeaving(): void;
}

/**
 * Asks before the screen is left with unsaved changes. With `onBack`, going back calls that
 * function and the screen stays, which suits a step within a screen.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean, onBack?: () => void): LeaveGuard {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(leave: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('forms.discard.title'),
      message: t('forms.discard.message'),
      confirmLabel: t('forms.discard.confirm'),
      cancelLabel: t('forms.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leave();
    }
  }

  usePreventRemove(hasUnsavedChanges || onBack !== undefined, ({data}) => {
    const leave = onBack ?? (() => navigation.dispatch(data.action));
    if (hasUnsavedChanges && !isLeavingAllowed.current) {
      void confirmLeaving(leave);
    } else {
      leave();
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
