import { useNavigation } from '@react-navigation/native';
import { useChats } from '@/hooks/api/chat';
import { IconButton } from '@/shared/IconButton';

export function ChatsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="message-text-outline"
      label="Chats"
      unread={useChats().data?.reduce((sum, { unread }) => sum + unread, 0)}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
