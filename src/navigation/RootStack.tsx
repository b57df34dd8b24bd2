import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton';
import {ScreenHeader} from '../components/layout/ScreenHeader';
import type {RootStackParamList} from './routeTypes';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/**
 * A modal screen slides up within the same native stack. A natively presented modal would cover
 * the toasts, which are rendered at the root.
 */
export const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} satisfies NativeStackNavigationOptions;

function StackHeader({navigation, options}: NativeStackHeaderProps): ReactElement {
  const {t} = useTranslation();
  // A later step of a modal screen sets `headerBackVisible`, because it returns to the step before.
  const isClosing = options.animation === MODAL_OPTIONS.animation && !options.headerBackVisible;
  return (
    <ScreenHeader
      title={options.title ?? ''}
      leading={
        <IconButton
          icon={isClosing ? 'close' : 'chevron-left'}
          label={t(isClosing ? 'common.close' : 'common.back')}
          onPress={navigation.goBack}
        />
      }
      trailing={options.headerRight?.({canGoBack: true})}
    />
  );
}

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  header: headerProps => <StackHeader {...headerProps} />,
  // On iOS 26 a drag anywhere goes back by default, which would interrupt charts and sliders.
  fullScreenGestureEnabled: false,
};
