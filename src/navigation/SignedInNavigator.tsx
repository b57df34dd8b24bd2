import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {PortfolioProvider} from '../contexts/PortfolioContext';
import {useAccountState} from '../hooks/useAccount';
import {FirstLoadScreen} from '../screens/onboarding/FirstLoadScreen';
import {AccountStack} from './AccountStack';

function createQueryClient(): QueryClient {
  // The client lasts for one sign-in, so its few entries need no expiry. Screens offer the retry.
  return new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity, retry: false, networkMode: 'always'}},
  });
}

/** Holds everything that belongs to one sign-in, so that a sign-out discards it. */
export function SignedInNavigator(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const hasPulled = useAccountState(state => state.lastPulledAt !== null);

  if (!hasPulled) {
    return <FirstLoadScreen />;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <PortfolioProvider>
        <AccountStack />
      </PortfolioProvider>
    </QueryClientProvider>
  );
}
