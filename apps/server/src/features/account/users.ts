import { randomBytes, randomUUID } from "node:crypto";
import type { Db } from "../../db/database";
import { storeNameWords } from "./nameWords";
import { publishProfile } from "./profile";

export async function findOrCreateUser(db: Db, email: string, nowMs: number): Promise<string> {
  return (await findUserByEmail(db, email)) ?? createUser(db, email, nowMs);
}

export async function findUserByEmail(db: Db, email: string): Promise<string | null> {
  const user = await db
    .selectFrom("user")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirst();
  return user?.id ?? null;
}

export async function createUser(db: Db, email: string | null, nowMs: number): Promise<string> {
  const id = randomUUID();
  // The first handle is random, so that it gives nothing of the address away.
  const handle = randomHandle();
  await db.insertInto("user").values({ id, email, handle, createdAtMs: nowMs }).execute();
  await storeNameWords(db, { id, handle, displayName: null });
  await publishProfile(db, id);
  return id;
}

export function randomHandle(): string {
  return `athlete_${randomBytes(6).toString("hex")}`;
}

export async function setEmail(db: Db, userId: string, email: string | null): Promise<void> {
  await db.updateTable("user").set({ email }).where("id", "=", userId).execute();
  await publishProfile(db, userId);
}
