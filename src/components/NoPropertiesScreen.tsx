import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddProperty} from '../hooks/useAddProperty';
import {Button} from './Button';
import {FramedHouses} from './illustrations/Houses';
import {ScrollScreen} from './layout/ScrollScreen';
import {StateMessage} from './StateMessage';

/** The empty state of any screen that needs at least one property. */
export function NoPropertiesScreen({
  title,
  message,
  children,
}: PropsWithChildren<{title: string; message: string}>): ReactElement {
  const {t} = useTranslation();
  const addProperty = useAddProperty();
  return (
    <ScrollScreen>
      <StateMessage illustration={<FramedHouses />} title={title} message={message}>
        <Button icon="plus" label={t('common.addFirstProperty')} onPress={addProperty} />
        {children}
      </StateMessage>
    </ScrollScreen>
  );
}
