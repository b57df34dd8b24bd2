import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {StateMessage} from './StateMessage';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
  isRetrying?: boolean;
}

export function ErrorState({title, message, onRetry, isRetrying}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <StateMessage icon="alert-circle-outline" tone="negative" title={title} message={message}>
      <Button label={t('common.tryAgain')} isLoading={isRetrying} onPress={onRetry} />
    </StateMessage>
  );
}
