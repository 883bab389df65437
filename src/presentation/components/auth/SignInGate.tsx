import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import type { PropsWithChildren, ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { selectIsSignedIn } from '../../redux/sessionSlice';
import { Screen, ScrollContent, StatusView } from '../common';

/** A navigator's screen layout that shows guests a prompt to sign in instead of the screen. */
export function renderWithSignInGate({
  children,
}: PropsWithChildren): ReactElement {
  return <SignInGate>{children}</SignInGate>;
}

function SignInGate({ children }: PropsWithChildren) {
  return useSelector(selectIsSignedIn) ? (
    children
  ) : (
    <Screen title="">
      <ScrollContent>
        <SignInPrompt />
      </ScrollContent>
    </Screen>
  );
}

export function SignInPrompt() {
  const navigation = useNavigation();
  return (
    <StatusView
      icon={LogIn}
      title="Sign in to continue"
      message="Your orders and messages are kept in your account. All it takes is your email."
      action={{
        label: 'Sign in or sign up',
        onPress: () => navigation.navigate('GuestSignIn'),
      }}
    />
  );
}
