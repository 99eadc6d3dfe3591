import * as z from "zod";
import { defineNotification } from "../notifications/kind";

export const creditsEarned = defineNotification(
  "creditsEarned",
  z.object({ amountCents: z.int(), currency: z.string() }),
);

export const partnerApplied = defineNotification("partnerApplied", z.object({}));

export const partnerDecided = defineNotification(
  "partnerDecided",
  z.object({ state: z.enum(["approved", "declined"]) }),
);
