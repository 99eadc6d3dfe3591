import { HOUR_MS } from "@stomp/rules/time";
import { inTransaction } from "../../db/transaction";
import { signedIn } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { requireRole } from "../account/roles";
import { listTickets, readOwnTicket, readTicketAsModerator } from "./queries";
import { addMessage, createTicket, setTicketState } from "./tickets";

const MESSAGES_TO_SUPPORT: RateLimit = {
  name: "messagesToSupport",
  maxCount: 20,
  windowMs: HOUR_MS,
  message: "An account can write to support 20 times an hour.",
};

const { support } = signedIn;

export const supportHandlers = {
  list: support.list.handler(({ input, context: { db, userId } }) =>
    listTickets(db, { userId }, input.cursor),
  ),

  create: support.create.handler(async ({ input, context }) => {
    const { db, userId, clock } = context;
    await spendAllowance(context, MESSAGES_TO_SUPPORT, userId);
    return inTransaction(db, (db) => createTicket(db, userId, input, clock.nowMs()));
  }),

  get: support.get.handler(({ input, context: { db, userId } }) =>
    readOwnTicket(db, userId, input.id),
  ),

  reply: support.reply.handler(async ({ input, context }) => {
    const { db, userId, clock } = context;
    await spendAllowance(context, MESSAGES_TO_SUPPORT, userId);
    return inTransaction(db, async (db) => {
      const ticket = await readOwnTicket(db, userId, input.id);
      return addMessage(db, ticket, { ...input, isFromSupport: false }, clock.nowMs());
    });
  }),

  listInbox: support.listInbox.handler(async ({ input, context: { db, userId } }) => {
    await requireRole(db, userId, "organiser");
    return listTickets(db, { state: input.state }, input.cursor);
  }),

  review: support.review.handler(({ input, context: { db, userId } }) =>
    readTicketAsModerator(db, userId, input.id),
  ),

  answer: support.answer.handler(({ input, context: { db, userId, clock } }) =>
    inTransaction(db, async (db) => {
      const ticket = await readTicketAsModerator(db, userId, input.id);
      return addMessage(db, ticket, { ...input, isFromSupport: true }, clock.nowMs());
    }),
  ),

  close: support.close.handler(({ input, context: { db, userId, clock } }) =>
    inTransaction(db, async (db) => {
      await requireRole(db, userId, "organiser");
      return setTicketState(db, input.id, "closed", clock.nowMs());
    }),
  ),
};
