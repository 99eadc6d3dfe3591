import * as z from "zod";
import { definePreference } from "../sync/preference";

export const ALLOWED_SENDERS = ["everyone", "friends", "nobody"] as const;

export const allowedSendersPreference = definePreference(
  "allowedSenders",
  z.enum(ALLOWED_SENDERS),
  "friends",
);
