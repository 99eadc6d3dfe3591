import type { Consents, Profile } from "@stomp/contract/account/schemas";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { recheckAthletes } from "../../realtime/publish";
import { publishProfile, readProfile } from "./profile";

type ConsentAnswer = { changes: Partial<Consents>; seenVersion: number };

export async function setConsents(
  db: Db,
  userId: string,
  { changes, seenVersion }: ConsentAnswer,
): Promise<Profile> {
  const { consents, consentVersion } = await readProfile(db, userId);
  // An answer from a phone that has not seen the latest one may withdraw consent but not give it.
  const mayWiden = seenVersion === consentVersion;
  const flagOf = (name: keyof Consents) =>
    toFlag((changes[name] ?? consents[name]) && (mayWiden || consents[name]));

  await db
    .updateTable("user")
    .set({
      publicProfile: flagOf("publicProfile"),
      social: flagOf("social"),
      rankingVisible: flagOf("rankingVisible"),
      healthSync: flagOf("healthSync"),
      consentVersion: consentVersion + 1,
    })
    .where("id", "=", userId)
    .execute();
  recheckAthletes(db, [userId]);
  return publishProfile(db, userId);
}
