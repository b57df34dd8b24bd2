import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {ScreenHeader} from '../components/layout/ScreenHeader';
import {useAppTheme} from '../hooks/useAppTheme';
import {useReminderPresses} from '../hooks/useReminders';
import {AnalysisScreen} from '../screens/analysis/AnalysisScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {MapScreen} from '../screens/map/MapScreen';
import {RefinanceScreen} from '../screens/refinance/RefinanceScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import type {TabParamList} from './routeTypes';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParamList, {focused: IconName; unfocused: IconName}> = {
  Dashboard: {focused: 'view-dashboard', unfocused: 'view-dashboard-outline'},
  Refinance: {focused: 'bank', unfocused: 'bank-outline'},
  Analysis: {focused: 'chart-box', unfocused: 'chart-box-outline'},
  Map: {focused: 'map-marker', unfocused: 'map-marker-outline'},
  Settings: {focused: 'cog', unfocused: 'cog-outline'},
};

export function TabNavigator(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'common.screens'});
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  useReminderPresses();

  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        title: t(route.name),
        header: ({options}) => (
          <ScreenHeader
            title={t(route.name)}
            trailing={options.headerRight?.({canGoBack: false})}
          />
        ),
        tabBarAccessibilityLabel: t(route.name),
        tabBarIcon: ({focused}) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
            size={24}
            color={focused ? 'positive' : 'textSecondary'}
          />
        ),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      })}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={{headerShown: false}} />
      <Tab.Screen name="Refinance" component={RefinanceScreen} />
      <Tab.Screen name="Analysis" component={AnalysisScreen} />
      <Tab.Screen name="Map" component={MapScreen} options={{headerShown: false}} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {fontFamily: 'System', fontSize: 11, fontWeight: '500', marginHorizontal: -4},
});
