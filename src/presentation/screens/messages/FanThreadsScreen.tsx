import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { StatusView } from '../../components/common';
import { Inbox } from '../../components/messages/Inbox';

export function FanThreadsScreen() {
  const navigation = useNavigation();
  return (
    <Inbox
      role="fan"
      emptyView={
        <StatusView
          icon={MessageCircle}
          title="No messages yet"
          message="Write to a creator from their shop, a product or one of your orders."
          action={{
            label: 'Discover shops',
            onPress: () => navigation.navigate('Home', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}
