import * as z from "zod";
import { id } from "../common";
import { defineNotification } from "../notifications/kind";

export const supportAnswered = defineNotification("supportAnswered", z.object({ ticketId: id }));
