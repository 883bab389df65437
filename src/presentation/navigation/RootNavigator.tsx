import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { renderWithSignInGate } from '../components/auth/SignInGate';
import { selectSignOutCount } from '../redux/sessionSlice';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AnalyticsScreen } from '../screens/dashboard/AnalyticsScreen';
import { ShareScreen } from '../screens/dashboard/ShareScreen';
import { DocumentViewerScreen } from '../screens/documents/DocumentViewerScreen';
import { HomeNavigator } from './HomeNavigator';
import type { RootStackParamList } from './routeParams';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const navigationKey = `account-${useSelector(selectSignOutCount)}`;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeNavigator} />

      <Stack.Group navigationKey={navigationKey}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Group>

      <Stack.Group
        navigationKey={navigationKey}
        screenLayout={renderWithSignInGate}
      >
        <Stack.Screen name="Analytics" component={AnalyticsScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
