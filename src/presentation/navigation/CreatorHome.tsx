import { StyleSheet, View } from 'react-native';

import { Column, Screen, Skeleton } from '../components/common';
import { useHasShop } from '../hooks/shops';
import { NewShopScreen } from '../screens/shopSetup/NewShopScreen';
import { TabNavigator } from './TabNavigator';

/** Shows the creator's tabs, or the setup form if the server says that there is no shop. */
export function CreatorHome() {
  const { data: hasShop, isLoading } = useHasShop();

  if (hasShop === false) {
    return <NewShopScreen />;
  }
  // The tabs mount under the skeleton, so that their requests run in parallel with this one.
  return (
    <Column fill>
      <TabNavigator role="creator" />
      {isLoading && (
        <View style={StyleSheet.absoluteFill}>
          <Screen title="">
            <Skeleton />
          </Screen>
        </View>
      )}
    </Column>
  );
}
