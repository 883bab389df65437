import X from 'lucide-react-native/icons/x';
import { useDispatch } from 'react-redux';

import { useSignOut } from '../../hooks/account';
import { useDisclosure } from '../../hooks/useDisclosure';
import { switchRole } from '../../redux/sessionSlice';
import { Button, IconButton, Sheet, Typography } from '../common';

export function LeaveSetupButton() {
  const dispatch = useDispatch();
  const signOut = useSignOut();
  const sheet = useDisclosure();

  return (
    <>
      <IconButton icon={X} label="Leave setup" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Set up your shop later?" onClose={sheet.close}>
          <Typography color="textSecondary">
            What you entered here won't be saved. You can start again from
            Account at any time.
          </Typography>
          <Button
            label="Shop as a fan"
            variant="tonal"
            onPress={() => dispatch(switchRole('fan'))}
          />
          <Button label="Sign out" variant="destructive" onPress={signOut} />
          <Button label="Keep editing" variant="plain" onPress={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
