import * as z from "zod";
import { definePreference, type Preference } from "../sync/preference";

export type NotificationKind<Params> = {
  name: string;
  params: z.ZodType<Params>;
  /** The athlete's switch. While it is off, nothing of the kind is stored or shown. */
  isWanted: Preference<boolean>;
};

/** Parameters hold ids and figures. They never name another athlete, who goes in as the actor. */
export function defineNotification<Params>(
  name: string,
  params: z.ZodType<Params>,
): NotificationKind<Params> {
  return { name, params, isWanted: definePreference(`notifications.${name}`, z.boolean(), true) };
}
