import {useCallback, useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AppDialog} from '../components/AppDialog';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {createRequiredContext} from './createRequiredContext';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;
type OpenRequest = ConfirmationRequest & {resolve(isConfirmed: boolean): void};

const [ConfirmationContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>('Confirmation');
export {useConfirmation};

/** Provides a function that shows a dialog and resolves to the user's answer. */
export function ConfirmationProvider({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const [openRequest, setOpenRequest] = useState<OpenRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(request => {
    Keyboard.dismiss();
    return new Promise(resolve => setOpenRequest({...request, resolve}));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    openRequest?.resolve(isConfirmed);
    setOpenRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {openRequest && (
        <AppDialog title={openRequest.title} onDismiss={() => closeDialog(false)}>
          <AppText variant="bodyLarge" color="textSecondary">
            {openRequest.message}
          </AppText>
          <Button
            label={openRequest.confirmLabel}
            variant={openRequest.isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={openRequest.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => closeDialog(false)}
          />
        </AppDialog>
      )}
    </ConfirmationContext>
  );
}
