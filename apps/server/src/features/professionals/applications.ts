import type { Replies } from "@stomp/contract";
import {
  professionalApplied,
  professionalDecided,
} from "@stomp/contract/professionals/notifications";
import type { Application, Professional } from "@stomp/contract/professionals/schemas";
import type { Call } from "../../call";
import { toFlag } from "../../db/columns";
import { newestFirstPage, type Page } from "../../db/paging";
import { ApiError, notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { notifyRole } from "../account/notifyRole";
import { readProfile } from "../account/profile";
import { grantRole, hasRole } from "../account/roles";
import { NEWEST_PROFESSIONALS, selectProfessionals } from "./directory";

type OwnApplication = Replies["professionals"]["applications"]["getOwn"]["application"];

export async function findOwnApplication({ db, userId }: Call): Promise<OwnApplication> {
  const row = await selectProfessionals(db)
    .select("isWaiting")
    .where("user.id", "=", userId)
    .executeTakeFirst();
  if (!row) return null;
  const { roles } = await readProfile(db, userId);
  if (roles.includes("pro")) return { ...row, state: "approved" };
  return { ...row, state: row.isWaiting ? "waiting" : "declined" };
}

/** Only a declined application can be replaced, so an organiser decides on the text that they read. */
export async function apply(call: Call, application: Application): Promise<void> {
  const { db, userId, nowMs } = call;
  const earlier = await findOwnApplication(call);
  if (earlier && earlier.state !== "declined")
    throw new ApiError(409, "ALREADY_APPLIED", "You have already applied.");

  const values = {
    ...application,
    userId,
    // Whoever was given the role by the operator needs no approval.
    isWaiting: toFlag(!(await hasRole(db, userId, "pro"))),
    appliedAtMs: nowMs,
  };
  await db
    .insertInto("professional")
    .values(values)
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(values))
    .execute();
  if (values.isWaiting)
    await notifyRole(db, professionalApplied, { role: "organiser", exceptId: userId, nowMs });
}

export async function updatePresentation(
  { db, userId }: Call,
  changes: Pick<Application, "region" | "bio">,
): Promise<void> {
  await db
    .updateTable("professional")
    .set(changes)
    .where("userId", "=", userId)
    .returning("userId")
    .executeTakeFirstOrThrow(() => notFound("profile"));
}

export async function listWaiting(
  { db, userId }: Call,
  cursor?: string,
): Promise<Page<Professional>> {
  const waiting = selectProfessionals(db).where("isWaiting", "=", 1).where("user.id", "!=", userId);
  return newestFirstPage(waiting, NEWEST_PROFESSIONALS, cursor);
}

export async function decide(
  { db, userId, nowMs }: Call,
  { id, isApproved }: { id: string; isApproved: boolean },
): Promise<void> {
  if (id === userId)
    throw new ApiError(403, "FORBIDDEN", "Nobody decides on their own application.");
  await db
    .updateTable("professional")
    .set({ isWaiting: 0 })
    .where("userId", "=", id)
    .where("isWaiting", "=", 1)
    .returning("userId")
    .executeTakeFirstOrThrow(() => notFound("application"));
  if (isApproved) await grantRole(db, id, "pro");
  await notify(db, professionalDecided, { userIds: [id], params: { isApproved }, nowMs });
}
