import {useNavigation} from '@react-navigation/native';
import type {IconName} from '../components/Icon';
import {CALCULATOR_ICONS} from '../constants/icons';
import {hasFeature} from '../domain/plans';
import {useEntitlement} from './useEntitlement';
import {useOpenFeature, type ScreenFeature} from './useOpenFeature';

const CALCULATOR_NAMES = ['tax', 'stressTest', 'sale', 'stocks'] as const;

interface Calculator {
  name: (typeof CALCULATOR_NAMES)[number];
  icon: IconName;
  /** The feature that the user's plan lacks, if any. */
  lockedFeature: ScreenFeature | null;
  openCalculator(): void;
}

export function useCalculators(): Calculator[] {
  const navigation = useNavigation();
  const openFeature = useOpenFeature();
  const {tier} = useEntitlement();
  return CALCULATOR_NAMES.map(name => ({
    name,
    icon: CALCULATOR_ICONS[name],
    lockedFeature: name === 'sale' || hasFeature(tier, name) ? null : name,
    openCalculator: () => (name === 'sale' ? navigation.navigate('Sale') : openFeature(name)),
  }));
}
