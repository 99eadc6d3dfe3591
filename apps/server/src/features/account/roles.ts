import type { Role } from "@stomp/contract/account/schemas";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import { publishProfile } from "./profile";

export async function hasRole(db: Db, userId: string, role: Role): Promise<boolean> {
  const row = await db
    .selectFrom("userRole")
    .select("role")
    .where("userId", "=", userId)
    .where("role", "=", role)
    .executeTakeFirst();
  return row !== undefined;
}

export async function listRoleHolderIds(db: Db, role: Role): Promise<string[]> {
  const rows = await db.selectFrom("userRole").select("userId").where("role", "=", role).execute();
  return rows.map(({ userId }) => userId);
}

export async function requireRole(db: Db, userId: string, role: Role): Promise<void> {
  if (!(await hasRole(db, userId, role)))
    throw new ApiError(403, "FORBIDDEN", `This takes the ${role} role.`);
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
