import type { Profile } from "@stomp/contract/account/schemas";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import type { Db } from "../../db/database";
import { publishRecord } from "../../records/records";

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
  };
}

export async function publishProfile(db: Db, userId: string): Promise<Profile> {
  const profile = await readProfile(db, userId);
  await publishRecord(db, { userId, kind: "profile", id: SOLE_ID, body: profile });
  return profile;
}
