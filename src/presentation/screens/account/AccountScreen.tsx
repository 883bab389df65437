import { useSelector } from 'react-redux';

import { DisplayNamePrompt } from '../../components/account/DisplayNamePrompt';
import { GuestMenu } from '../../components/account/GuestMenu';
import { HelpMenu } from '../../components/account/HelpMenu';
import { ProfileSummary } from '../../components/account/ProfileSummary';
import { RoleMenu } from '../../components/account/RoleMenu';
import { SecurityMenu } from '../../components/account/SecurityMenu';
import { ShopMenu } from '../../components/account/ShopMenu';
import { ShoppingMenu } from '../../components/account/ShoppingMenu';
import { QueryView, Screen, ScrollContent } from '../../components/common';
import { useAccount, useActiveRole } from '../../hooks/account';
import { selectIsSignedIn } from '../../redux/sessionSlice';

export function AccountScreen() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const accountQuery = useAccount();
  const role = useActiveRole();

  // The menus are outside QueryView, so that signing out works when the account fails to load.
  return (
    <Screen title="Account">
      <ScrollContent>
        {isSignedIn ? (
          <QueryView query={accountQuery} skeletonHeights={[72, 56]}>
            {account => (
              <>
                <ProfileSummary account={account} />
                {role === 'fan' && <DisplayNamePrompt />}
                <RoleMenu roles={account.roles} />
              </>
            )}
          </QueryView>
        ) : (
          <GuestMenu />
        )}
        {role === 'creator' && <ShopMenu />}
        {role === 'fan' && <ShoppingMenu />}
        {isSignedIn && <SecurityMenu />}
        <HelpMenu />
      </ScrollContent>
    </Screen>
  );
}
