import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ConfirmationProvider} from './src/contexts/ConfirmationContext';
import {ServicesContext} from './src/contexts/ServicesContext';
import {SessionProvider} from './src/contexts/SessionContext';
import {ToastProvider} from './src/contexts/ToastContext';
import {useAppTheme} from './src/hooks/useAppTheme';
import {i18n} from './src/locales/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Services} from './src/services/interfaces';

export function App({services}: {services: Services}): ReactElement {
  const {isDark, paperTheme} = useAppTheme();
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary>
              <ToastProvider>
                <ConfirmationProvider>
                  <SessionProvider>
                    <RootNavigator />
                  </SessionProvider>
                </ConfirmationProvider>
              </ToastProvider>
            </ErrorBoundary>
          </PaperProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
