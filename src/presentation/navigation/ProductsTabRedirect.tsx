import { useFocusEffect } from '@react-navigation/native';

import { useOpenTab } from '../hooks/useOpenTab';

/** A link cannot name the Products tab directly, because it exists only in the creator role. */
export function ProductsTabRedirect() {
  useFocusEffect(useOpenTab('creator', 'Products'));
  return null;
}
