import type { Replies } from "@stomp/contract";
import { levelOf, tierOf } from "@stomp/rules/progress/xp";
import type { Db } from "../../db/database";
import { readProfile } from "./profile";

export async function readAccount(db: Db, userId: string): Promise<Replies["account"]["get"]> {
  const progress = await db
    .selectFrom("progress")
    .select("xp")
    .where("userId", "=", userId)
    .executeTakeFirst();
  const xp = progress?.xp ?? 0;
  return { ...(await readProfile(db, userId)), xp, level: levelOf(xp), tier: tierOf(xp) };
}
