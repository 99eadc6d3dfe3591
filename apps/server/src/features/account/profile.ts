import type { Profile, ProfileDetails } from "@stomp/contract/account/schemas";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import { publishRecord } from "../../records/records";
import { requireOwnMedia } from "../media/access";
import { storeNameWords } from "./nameWords";

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  const user = await db
    .selectFrom("user")
    .selectAll()
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const roles = await db
    .selectFrom("userRole")
    .select("role")
    .where("userId", "=", userId)
    .execute();
  return {
    id: user.id,
    email: user.email,
    handle: user.handle,
    displayName: user.displayName,
    avatarId: user.avatarId,
    region: user.region,
    roles: roles.map(({ role }) => role),
    consents: {
      publicProfile: user.publicProfile === 1,
      social: user.social === 1,
      rankingVisible: user.rankingVisible === 1,
      healthSync: user.healthSync === 1,
    },
    consentVersion: user.consentVersion,
    suspensionReason: user.suspensionReason,
  };
}

export async function publishProfile(db: Db, userId: string): Promise<Profile> {
  const profile = await readProfile(db, userId);
  await publishRecord(db, { userId, kind: "profile", id: SOLE_ID, body: profile });
  return profile;
}

export async function updateProfile(
  db: Db,
  userId: string,
  changes: Partial<ProfileDetails>,
): Promise<Profile> {
  await requireOwnMedia(db, userId, [changes.avatarId]);
  if (changes.handle) await requireFreeHandle(db, userId, changes.handle);
  const { handle, displayName, avatarId, region } = {
    ...(await readProfile(db, userId)),
    ...changes,
  };
  await db
    .updateTable("user")
    .set({ handle, displayName, avatarId, region })
    .where("id", "=", userId)
    .execute();
  await storeNameWords(db, { id: userId, handle, displayName });
  return publishProfile(db, userId);
}

async function requireFreeHandle(db: Db, userId: string, handle: string): Promise<void> {
  const holder = await db
    .selectFrom("user")
    .select("id")
    .where("handle", "=", handle)
    .executeTakeFirst();
  if (holder && holder.id !== userId)
    throw new ApiError(409, "HANDLE_TAKEN", "Another athlete has that handle.");
}
