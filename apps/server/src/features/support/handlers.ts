import { HOUR_MS } from "@stomp/rules/time";
import { transact } from "../../call";
import { signedIn } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { withRole } from "../account/withRole";
import { listTickets, readOwnTicket, readTicket } from "./queries";
import { addMessage, createTicket, setTicketState } from "./tickets";

const MESSAGES_TO_SUPPORT: RateLimit = {
  name: "messagesToSupport",
  maxCount: 20,
  windowMs: HOUR_MS,
  message: "An account can write to support 20 times an hour.",
};

const { support } = signedIn;
const moderator = withRole("organiser").support;

export const supportHandlers = {
  list: support.list.handler(({ input, context: { db, userId } }) =>
    listTickets(db, { userId }, input.cursor),
  ),

  create: support.create.handler(async ({ input, context }) => {
    await spendAllowance(context, MESSAGES_TO_SUPPORT, context.userId);
    return transact(context, ({ db, userId, nowMs }) => createTicket(db, userId, input, nowMs));
  }),

  get: support.get.handler(({ input, context: { db, userId } }) =>
    readOwnTicket(db, userId, input.id),
  ),

  reply: support.reply.handler(async ({ input, context }) => {
    await spendAllowance(context, MESSAGES_TO_SUPPORT, context.userId);
    return transact(context, async ({ db, userId, nowMs }) => {
      const ticket = await readOwnTicket(db, userId, input.id);
      return addMessage(db, ticket, { ...input, isFromSupport: false }, nowMs);
    });
  }),

  listInbox: moderator.listInbox.handler(({ input, context }) =>
    listTickets(context.db, { state: input.state }, input.cursor),
  ),

  review: moderator.review.handler(({ input, context }) => readTicket(context.db, input.id)),

  answer: moderator.answer.handler(({ input, context }) =>
    transact(context, async ({ db, nowMs }) => {
      const ticket = await readTicket(db, input.id);
      return addMessage(db, ticket, { ...input, isFromSupport: true }, nowMs);
    }),
  ),

  close: moderator.close.handler(({ input, context }) =>
    transact(context, ({ db, nowMs }) => setTicketState(db, input.id, "closed", nowMs)),
  ),
};
