import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Role } from '../../data/api/generated/types';
import type { TabParamList } from '../navigation/routeParams';
import {
  selectActiveRole,
  selectIsSignedIn,
  startGuestSession,
  switchRole,
} from '../redux/sessionSlice';

/** Returns a function that closes the stack's screens and shows a tab, whichever role is active. */
export function useOpenTab(
  role: Role,
  tabName: keyof TabParamList,
): () => void {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isRoleActive = useSelector(selectActiveRole) === role;
  return useCallback(() => {
    dispatch(isSignedIn ? switchRole(role) : startGuestSession());
    const params = { screen: tabName };
    // Another role needs a new route: the old tabs clear their route's state when they unmount.
    navigation.dispatch(
      isRoleActive
        ? StackActions.popTo('Home', params)
        : CommonActions.reset({ routes: [{ name: 'Home', params }] }),
    );
  }, [dispatch, navigation, isSignedIn, isRoleActive, role, tabName]);
}
