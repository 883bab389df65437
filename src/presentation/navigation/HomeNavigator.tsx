import { useSelector } from 'react-redux';

import { canUseRole } from '../../domain/roles';
import { useAccount } from '../hooks/account';
import {
  selectActiveRole,
  selectIsWelcomeVisible,
} from '../redux/sessionSlice';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CreatorHome } from './CreatorHome';
import { TabNavigator } from './TabNavigator';

/** Shows Welcome until the user signs in or browses as a guest, and then the active role's tabs. */
export function HomeNavigator() {
  const isWelcomeVisible = useSelector(selectIsWelcomeVisible);
  const activeRole = useSelector(selectActiveRole);
  const account = useAccount().data;

  if (isWelcomeVisible) {
    return <WelcomeScreen />;
  }
  const isRoleRevoked =
    account !== undefined && !canUseRole(account.roles, activeRole);
  const role = isRoleRevoked ? 'fan' : activeRole;
  return role === 'creator' ? (
    <CreatorHome />
  ) : (
    <TabNavigator key={role} role={role} />
  );
}
