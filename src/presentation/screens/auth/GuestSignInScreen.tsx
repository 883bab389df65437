import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { BrandHeaderLayout } from '../../components/auth/BrandHeaderLayout';
import { SignInSteps } from '../../components/auth/SignInSteps';
import type { StackScreenProps } from '../../navigation/routeParams';
import { selectIsSignedIn } from '../../redux/sessionSlice';

/** Signs a guest in, and returns to the screen that asked for it. */
export function GuestSignInScreen({
  navigation,
}: StackScreenProps<'GuestSignIn'>) {
  const isSignedIn = useSelector(selectIsSignedIn);

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  return (
    <BrandHeaderLayout hasBackButton>
      <SignInSteps
        title="Sign in or sign up"
        hasRoleChoice={false}
        initialRole="fan"
      />
    </BrandHeaderLayout>
  );
}
