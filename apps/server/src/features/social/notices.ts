import type { NotificationKind } from "@stomp/contract/notifications/kind";
import type { Db } from "../../db/database";
import { notify } from "../../notifications/notify";
import type { Actor } from "./procedures";

/** Notifies in the actor's social name. */
export function tellAthletes<Params>(
  db: Db,
  { userId, nowMs }: Actor,
  kind: NotificationKind<Params>,
  notice: { userIds: string[]; params: NoInfer<Params>; groupKey?: string },
): Promise<void> {
  return notify(db, kind, { ...notice, nowMs, actor: { id: userId, place: "social" } });
}
