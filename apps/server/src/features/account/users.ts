import { randomBytes, randomUUID } from "node:crypto";
import type { Db } from "../../db/database";
import { publishProfile } from "./profile";

export async function findOrCreateUser(db: Db, email: string, nowMs: number): Promise<string> {
  const existing = await db
    .selectFrom("user")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirst();
  if (existing) return existing.id;

  const id = randomUUID();
  // The first handle is random, so that it gives nothing of the address away.
  const handle = `athlete_${randomBytes(6).toString("hex")}`;
  await db.insertInto("user").values({ id, email, handle, createdAtMs: nowMs }).execute();
  await publishProfile(db, id);
  return id;
}
