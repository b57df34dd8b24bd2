import {useNavigation} from '@react-navigation/native';
import {hasFeature, REQUIRED_TIER_BY_FEATURE, type Feature} from '../domain/plans';
import {useEntitlement} from './useEntitlement';

const ROUTE_BY_FEATURE = {
  tax: 'Tax',
  stressTest: 'StressTest',
  stocks: 'Stocks',
} as const satisfies Partial<Record<Feature, string>>;

export type ScreenFeature = keyof typeof ROUTE_BY_FEATURE;

/** Returns a function that opens a feature's screen, or the Paywall if the plan lacks it. */
export function useOpenFeature(): (feature: ScreenFeature) => void {
  const navigation = useNavigation();
  const {tier} = useEntitlement();

  return feature => {
    if (hasFeature(tier, feature)) {
      navigation.navigate(ROUTE_BY_FEATURE[feature]);
    } else {
      navigation.navigate('Upgrade', {requiredTier: REQUIRED_TIER_BY_FEATURE[feature]});
    }
  };
}
