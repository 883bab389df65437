import type { PublicShop } from '../../../data/api/generated/types';
import { useSetFollowing } from '../../hooks/follows';
import { useSignInRequirement } from '../../hooks/useSignInRequirement';
import { Button } from '../common';

export function FollowButton({ shop }: { shop: PublicShop }) {
  const requireSignIn = useSignInRequirement();
  const { mutateAsync: setFollowing } = useSetFollowing(shop.slug);
  return (
    <Button
      label={shop.isFollowing ? 'Following' : 'Follow'}
      variant={shop.isFollowing ? 'tonal' : 'primary'}
      size="small"
      onPress={() => requireSignIn(() => setFollowing(!shop.isFollowing))}
      requiresConnection
    />
  );
}
