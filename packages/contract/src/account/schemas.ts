import { findRegion } from "@stomp/rules/account/regions";
import * as z from "zod";
import { id, text } from "../common";

export const ROLES = ["pro", "organiser", "store"] as const;
export type Role = (typeof ROLES)[number];

export const consents = z.object({
  publicProfile: z.boolean(),
  /** The feed, friends, messages, groups and events. */
  social: z.boolean(),
  /** A name instead of "Athlete" in rankings and on the map. */
  rankingVisible: z.boolean(),
  healthSync: z.boolean(),
});
export type Consents = z.infer<typeof consents>;

export const regionCode = z.string().max(20).refine(findRegion, "Not a region of the list");

/** What the athlete can change. */
export const profileDetails = z.object({
  handle: z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((typed) => typed.replace(/^@/, ""))
    .regex(/^[a-z0-9_]{3,20}$/, "Use 3 to 20 letters, digits or underscores"),
  displayName: text(40)
    .nullable()
    .overwrite((name) => name || null),
  avatarId: id.nullable(),
  region: regionCode.nullable(),
});
export type ProfileDetails = z.infer<typeof profileDetails>;

export const profile = z.object({
  id,
  email: z.string().nullable(),
  handle: z.string(),
  displayName: z.string().nullable(),
  avatarId: id.nullable(),
  region: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  consents,
  /** Rises with each answer to the consents. Zero until the first. */
  consentVersion: z.int(),
  /** Why a moderator suspended the account. Null while it is in good standing. */
  suspensionReason: z.string().nullable(),
});
export type Profile = z.infer<typeof profile>;

export const namedAthlete = z.object({
  kind: z.literal("named"),
  id,
  name: z.string(),
  handle: z.string(),
  avatarId: id.nullable(),
});
export type NamedAthlete = z.infer<typeof namedAthlete>;

export function namedAthleteOf({
  id,
  handle,
  displayName,
  avatarId,
}: Pick<Profile, "id" | "handle" | "displayName" | "avatarId">): NamedAthlete {
  return { kind: "named", id, name: displayName ?? `@${handle}`, handle, avatarId };
}

export const anonymousAthlete = z.object({
  kind: z.literal("anonymous"),
  name: z.literal("Athlete"),
});

/** How one athlete appears to another. */
export const appearance = z.discriminatedUnion("kind", [anonymousAthlete, namedAthlete]);
export type Appearance = z.infer<typeof appearance>;
