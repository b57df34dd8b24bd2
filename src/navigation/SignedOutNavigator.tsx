import type {ReactElement} from 'react';
import {useReminderCancellation} from '../hooks/useReminders';
import {PasswordResetScreen} from '../screens/auth/PasswordResetScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {RootStack} from './RootStack';

export function SignedOutNavigator(): ReactElement {
  useReminderCancellation();
  return (
    <RootStack.Navigator screenOptions={{headerShown: false}}>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="SignUp" component={SignUpScreen} />
      <RootStack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </RootStack.Navigator>
  );
}
