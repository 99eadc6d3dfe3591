import type { MiddlewareHandler } from "hono";
import { except } from "hono/combine";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import { rawRoutes, type HttpEnvironment } from "../../http/rawRoutes";
import { publishProfile } from "./profile";

/** What concerns nobody else, and the way to appeal. */
const OPEN_WHILE_SUSPENDED = [
  "/auth/*",
  "/me/*",
  "/records",
  "/notifications/*",
  "/subscription/*",
  "/support/*",
];

/** The athlete is shown the reason. Null lifts the suspension. */
export async function setSuspension(db: Db, userId: string, reason: string | null): Promise<void> {
  await db.updateTable("user").set({ suspensionReason: reason }).where("id", "=", userId).execute();
  await publishProfile(db, userId);
}

const refuseSuspended: MiddlewareHandler<HttpEnvironment> = async (http, next) => {
  const { db, caller } = http.var.context;
  if (!caller || !(await isSuspended(db, caller.userId))) return next();
  throw new ApiError(403, "SUSPENDED", "This account is suspended.");
};

/** Reading and deleting stay open. It guards the routes that are mounted after it. */
export const suspensionGuard = rawRoutes().on(
  ["POST", "PUT", "PATCH"],
  "*",
  except(OPEN_WHILE_SUSPENDED, refuseSuspended),
);

async function isSuspended(db: Db, userId: string): Promise<boolean> {
  const user = await db
    .selectFrom("user")
    .select("id")
    .where("id", "=", userId)
    .where("suspensionReason", "is not", null)
    .executeTakeFirst();
  return user !== undefined;
}
