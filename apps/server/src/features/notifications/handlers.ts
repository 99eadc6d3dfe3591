import { signedIn } from "../../http/procedures";
import { markRead } from "../../notifications/markRead";
import { countUnread, listNotifications } from "./queries";

const { notifications } = signedIn;

export const notificationsHandlers = {
  list: notifications.list.handler(({ input, context: { db, userId } }) =>
    listNotifications(db, userId, input.cursor),
  ),

  markRead: notifications.markRead.handler(async ({ input, context: { db, userId } }) => {
    await markRead(db, userId, input);
    return { unreadCount: await countUnread(db, userId) };
  }),

  markAllRead: notifications.markAllRead.handler(async ({ input, context: { db, userId } }) => {
    await markRead(db, userId, input);
    return { unreadCount: await countUnread(db, userId) };
  }),
};
