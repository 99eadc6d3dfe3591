import { MINUTE_MS } from "@stomp/rules/time";
import { asCommand, transact } from "../../call";
import { signedIn } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { markChatRead, removeOwnMessage } from "./changeMessages";
import { countUnread, listChats, listMessages, readChat } from "./readChats";
import { sendMessage } from "./sendMessage";

const MESSAGE_LIMIT: RateLimit = {
  name: "messages",
  maxCount: 60,
  windowMs: MINUTE_MS,
  message: "An athlete can send 60 messages a minute.",
};

const { messages } = signedIn;

export const messagesHandlers = {
  listChats: messages.listChats.handler(({ input, context: { db, userId } }) =>
    listChats(db, userId, input.cursor),
  ),
  countUnread: messages.countUnread.handler(async ({ context: { db, userId } }) => ({
    count: await countUnread(db, userId),
  })),
  getChat: messages.getChat.handler(({ input, context: { db, userId } }) =>
    readChat(db, userId, input),
  ),
  list: messages.list.handler(({ input, context: { db, userId } }) =>
    listMessages(db, userId, input),
  ),
  send: messages.send.handler(async ({ input, context }) => {
    await spendAllowance(context, MESSAGE_LIMIT, context.userId);
    return transact(context, ({ db, userId, nowMs }) =>
      sendMessage(db, { senderId: userId, nowMs }, input),
    );
  }),
  markRead: messages.markRead.handler(
    asCommand(({ db, userId }, input) => markChatRead(db, userId, input)),
  ),
  remove: messages.remove.handler(
    asCommand(({ db, userId }, { id }) => removeOwnMessage(db, userId, id)),
  ),
};
