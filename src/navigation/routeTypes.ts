import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PaidTier} from '../domain/types';

export type TabParamList = {
  Dashboard: undefined;
  Refinance: undefined;
  Analysis: undefined;
  Map: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  // Signed out
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: {email: string};

  // Signed in, without a plan
  Paywall: undefined;
  AccountSettings: undefined;

  // Signed in, with a plan
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Upgrade: {requiredTier?: PaidTier} | undefined;
  PropertyList: undefined;
  PropertyDetail: {propertyId: string; isNew?: boolean};
  PropertyForm:
    | {
        propertyId?: string;
        focusedField?: 'postcode' | 'floorAreaM2' | 'ownValue';
        suggestedOwnValue?: number;
      }
    | undefined;
  MortgageForm: {propertyId: string; mortgageId?: string};
  Comparables: {propertyId: string};
  Tax: undefined;
  StressTest: undefined;
  Sale: {propertyId?: string} | undefined;
  Stocks: undefined;
  Import: undefined;
  Schedule: undefined;
  Reminders: undefined;

  // Signed in, with or without a plan
  SyncStatus: undefined;
  DataSources: undefined;
  Legal: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
