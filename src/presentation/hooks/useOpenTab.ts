import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Role } from '../../data/api/generated/types';
import type { TabParamList } from '../navigation/routeParams';
import {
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
  return useCallback(() => {
    dispatch(isSignedIn ? switchRole(role) : startGuestSession());
    navigation.dispatch(StackActions.popTo('Home', { screen: tabName }));
  }, [dispatch, navigation, isSignedIn, role, tabName]);
}
