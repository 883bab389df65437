import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectIsSignedIn } from '../redux/sessionSlice';
import { useAsyncAction } from './useAsyncAction';

type Action = () => unknown;

/** Returns a function that runs an action at once or, for a guest, after they have signed in. */
export function useSignInRequirement(): (action: Action) => unknown {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const pendingAction = useRef<Action | null>(null);
  const { runAction } = useAsyncAction();

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn && pendingAction.current) {
        void runAction(pendingAction.current);
      }
      pendingAction.current = null;
    }, [isSignedIn, runAction]),
  );

  return action => {
    if (isSignedIn) {
      return action();
    }
    pendingAction.current = action;
    return navigation.navigate('GuestSignIn');
  };
}
