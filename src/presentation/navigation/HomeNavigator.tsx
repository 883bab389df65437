import { useSelector } from 'react-redux';

import { useActiveRole } from '../hooks/account';
import { selectIsWelcomeVisible } from '../redux/sessionSlice';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CreatorHome } from './CreatorHome';
import { TabNavigator } from './TabNavigator';

/** Shows Welcome until the user signs in or browses as a guest, and then the active role's tabs. */
export function HomeNavigator() {
  const isWelcomeVisible = useSelector(selectIsWelcomeVisible);
  const role = useActiveRole();

  if (isWelcomeVisible) {
    return <WelcomeScreen />;
  }
  return role === 'creator' ? (
    <CreatorHome />
  ) : (
    <TabNavigator key={role} role={role} />
  );
}
