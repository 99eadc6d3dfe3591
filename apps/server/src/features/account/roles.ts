import type { Role } from "@stomp/contract/account/schemas";
import type { Db } from "../../db/database";
import { holdsRole } from "./holdsRole";
import { publishProfile } from "./profile";

export async function hasRole(db: Db, userId: string, role: Role): Promise<boolean> {
  const user = await db
    .selectFrom("user")
    .select("id")
    .where("id", "=", userId)
    .where(holdsRole(userId, role))
    .executeTakeFirst();
  return user !== undefined;
}

export async function grantRole(db: Db, userId: string, role: Role): Promise<void> {
  await db
    .insertInto("userRole")
    .values({ userId, role })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await publishProfile(db, userId);
}

export async function revokeRole(db: Db, userId: string, role: Role): Promise<void> {
  await db.deleteFrom("userRole").where("userId", "=", userId).where("role", "=", role).execute();
  await publishProfile(db, userId);
}
