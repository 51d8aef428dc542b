import { InboxScreen } from '@/screens/inbox/inbox-screen';

export const inboxScreens = { Inbox: InboxScreen };
