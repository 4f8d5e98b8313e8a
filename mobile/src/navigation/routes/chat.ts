import { ChatScreen } from '@/screens/chat/ChatScreen';
import { ChatsScreen } from '@/screens/chat/ChatsScreen';
import { GroupInfoScreen } from '@/screens/chat/GroupInfoScreen';
import { NewGroupScreen } from '@/screens/chat/NewGroupScreen';
import { type FeatureRoutes, screen } from '../screens';

declare global {
  interface ScreenParams {
    Chats: undefined;
    /** `replaces` is the key of an unsent message to edit. */
    Chat: { id: string; replaces?: string };
    NewGroup: undefined;
    GroupInfo: { id: string };
  }
}

export const chatScreens: FeatureRoutes = {
  screens: [
    screen('Chats', ChatsScreen, 'chats'),
    screen('Chat', ChatScreen, 'chat/:id'),
    screen('NewGroup', NewGroupScreen, 'chats/new'),
    screen('GroupInfo', GroupInfoScreen, 'chat/:id/info'),
  ],
};
