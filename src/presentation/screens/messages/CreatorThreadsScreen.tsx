import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { StatusView } from '../../components/common';
import { Inbox } from '../../components/messages/Inbox';

export function CreatorThreadsScreen() {
  const navigation = useNavigation();
  return (
    <Inbox
      role="creator"
      emptyView={
        <StatusView
          icon={MessageCircle}
          title="No messages yet"
          message="Fans can write to you from your shop. They only ever see your shop's name."
          action={{
            label: 'Share your shop',
            onPress: () => navigation.navigate('Share'),
          }}
        />
      }
    />
  );
}
