import Heart from 'lucide-react-native/icons/heart';
import Store from 'lucide-react-native/icons/store';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useDispatch } from 'react-redux';

import type { Role } from '../../../data/api/generated/types';
import type { SignUpRole } from '../../../domain/forms/signInForm';
import { canUseRole } from '../../../domain/roles';
import { useActiveRole, useAddRole } from '../../hooks/account';
import { switchRole } from '../../redux/sessionSlice';
import { Card, MenuRow } from '../common';

export function RoleMenu({ roles }: { roles: Role[] }) {
  const dispatch = useDispatch();
  const activeRole = useActiveRole();
  const addRole = useAddRole();

  async function activateRole(role: SignUpRole) {
    if (!canUseRole(roles, role)) {
      await addRole.mutateAsync(role);
    }
    dispatch(switchRole(role));
  }

  return (
    <Card variant="rows">
      {activeRole !== 'creator' && (
        <MenuRow
          icon={Store}
          title={
            roles.includes('creator')
              ? 'Switch to selling'
              : 'Open your own shop'
          }
          requiresConnection={!roles.includes('creator')}
          onPress={() => activateRole('creator')}
        />
      )}
      {activeRole !== 'fan' && (
        <MenuRow
          icon={Heart}
          title="Switch to shopping"
          onPress={() => activateRole('fan')}
        />
      )}
      {activeRole !== 'staff' && roles.includes('staff') && (
        <MenuRow
          icon={Warehouse}
          title="Switch to staff mode"
          onPress={() => dispatch(switchRole('staff'))}
        />
      )}
    </Card>
  );
}
