import Store from 'lucide-react-native/icons/store';
import { useDispatch } from 'react-redux';

import { endGuestSession } from '../../redux/sessionSlice';
import { SignInPrompt } from '../auth/SignInGate';
import { Card, MenuRow } from '../common';

export function GuestMenu() {
  const dispatch = useDispatch();
  return (
    <>
      <SignInPrompt />
      <Card variant="rows">
        <MenuRow
          icon={Store}
          title="Open your own shop"
          onPress={() => dispatch(endGuestSession())}
        />
      </Card>
    </>
  );
}
