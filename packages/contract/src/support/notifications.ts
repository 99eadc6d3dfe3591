import * as z from "zod";
import { id } from "../common";
import { defineNotification } from "../notifications/kind";
import { TICKET_KINDS } from "./schemas";

export const supportAnswered = defineNotification(
  "supportAnswered",
  z.object({ ticketId: id, kind: z.enum(TICKET_KINDS) }),
);
