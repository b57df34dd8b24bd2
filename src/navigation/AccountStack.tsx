import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FeatureGate} from '../components/FeatureGate';
import {useSyncAnnouncements} from '../components/sync/useSyncAnnouncements';
import {useEntitlement} from '../hooks/useEntitlement';
import {useReminderScheduling} from '../hooks/useReminders';
import {ImportScreen} from '../screens/import/ImportScreen';
import {MortgageFormScreen} from '../screens/mortgage-form/MortgageFormScreen';
import {PaywallScreen} from '../screens/paywall/PaywallScreen';
import {usePurchaseRecovery} from '../screens/paywall/usePurchaseRecovery';
import {ComparablesScreen} from '../screens/property-detail/ComparablesScreen';
import {PropertyDetailScreen} from '../screens/property-detail/PropertyDetailScreen';
import {PropertyFormScreen} from '../screens/property-form/PropertyFormScreen';
import {PropertyListScreen} from '../screens/property-list/PropertyListScreen';
import {RemindersScreen} from '../screens/refinance/RemindersScreen';
import {SaleScreen} from '../screens/sale/SaleScreen';
import {ScheduleScreen} from '../screens/schedule/ScheduleScreen';
import {DataSourcesScreen} from '../screens/settings/DataSourcesScreen';
import {DeleteAccountScreen} from '../screens/settings/DeleteAccountScreen';
import {LegalScreen} from '../screens/settings/LegalScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {StocksScreen} from '../screens/stocks/StocksScreen';
import {StressTestScreen} from '../screens/stress/StressTestScreen';
import {SyncStatusScreen} from '../screens/sync/SyncStatusScreen';
import {TaxScreen} from '../screens/tax/TaxScreen';
import {MODAL_OPTIONS, RootStack, STACK_OPTIONS} from './RootStack';
import {TabNavigator} from './TabNavigator';

const {Navigator, Group, Screen} = RootStack;
const NO_HEADER = {headerShown: false};
const FORM_ROUTE_NAMES = ['PropertyForm', 'MortgageForm', 'Import'];

/** Without a plan, only the Paywall and Settings are registered. */
export function AccountStack(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'common.screens'});
  const [isFormOpen, setIsFormOpen] = useState(false);
  // An open form outlasts the plan, so that the user can renew without losing what they typed.
  const hasPlanRoutes = useEntitlement().tier !== 'none' || isFormOpen;
  usePurchaseRecovery();
  useReminderScheduling();
  useSyncAnnouncements();

  return (
    <Navigator
      screenOptions={STACK_OPTIONS}
      screenListeners={{
        state: ({data}) =>
          setIsFormOpen(data.state.routes.some(({name}) => FORM_ROUTE_NAMES.includes(name))),
      }}>
      {hasPlanRoutes ? (
        <Group>
          <Screen name="Tabs" component={TabNavigator} options={NO_HEADER} />
          <Screen name="PropertyDetail" component={PropertyDetailScreen} options={NO_HEADER} />
          <Screen
            name="PropertyList"
            component={PropertyListScreen}
            options={{title: t('PropertyList')}}
          />
          <Screen
            name="Comparables"
            component={ComparablesScreen}
            options={{title: t('Comparables')}}
          />
          <Screen name="Sale" component={SaleScreen} options={{title: t('Sale')}} />
          <Screen name="Schedule" component={ScheduleScreen} options={{title: t('Schedule')}} />
          <Screen name="Reminders" component={RemindersScreen} options={{title: t('Reminders')}} />
          <Screen
            name="Tax"
            component={TaxScreen}
            options={{title: t('Tax')}}
            layout={({children}) => <FeatureGate feature="tax">{children}</FeatureGate>}
          />
          <Screen
            name="StressTest"
            component={StressTestScreen}
            options={{title: t('StressTest')}}
            layout={({children}) => <FeatureGate feature="stressTest">{children}</FeatureGate>}
          />
          <Screen
            name="Stocks"
            component={StocksScreen}
            options={{title: t('Stocks')}}
            layout={({children}) => <FeatureGate feature="stocks">{children}</FeatureGate>}
          />
          <Group screenOptions={MODAL_OPTIONS}>
            <Screen name="Upgrade" component={PaywallScreen} options={NO_HEADER} />
            <Screen name="Import" component={ImportScreen} options={{title: t('Import')}} />
            <Screen
              name="PropertyForm"
              component={PropertyFormScreen}
              options={({route}) => ({
                title: t(route.params?.propertyId ? 'EditProperty' : 'AddProperty'),
              })}
            />
            <Screen
              name="MortgageForm"
              component={MortgageFormScreen}
              options={({route}) => ({
                title: t(route.params.mortgageId ? 'EditMortgage' : 'AddMortgage'),
              })}
            />
          </Group>
        </Group>
      ) : (
        <Group>
          <Screen name="Paywall" component={PaywallScreen} options={NO_HEADER} />
          <Screen
            name="AccountSettings"
            component={SettingsScreen}
            options={{title: t('Settings')}}
          />
        </Group>
      )}
      <Group navigationKey={hasPlanRoutes ? 'withPlan' : 'withoutPlan'}>
        <Screen name="SyncStatus" component={SyncStatusScreen} options={{title: t('SyncStatus')}} />
        <Screen
          name="DataSources"
          component={DataSourcesScreen}
          options={{title: t('DataSources')}}
        />
        <Screen name="Legal" component={LegalScreen} options={{title: t('Legal')}} />
        <Screen
          name="DeleteAccount"
          component={DeleteAccountScreen}
          options={{title: t('DeleteAccount')}}
        />
      </Group>
    </Navigator>
  );
}
