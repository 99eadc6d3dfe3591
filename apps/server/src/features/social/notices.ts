import type { NotificationKind } from "@stomp/contract/notifications/kind";
import type { Call } from "../../call";
import { notify } from "../../notifications/notify";

/** Notifies in the caller's social name. */
export function tellAthletes<Params>(
  { db, userId, nowMs }: Call,
  kind: NotificationKind<Params>,
  notice: { userIds: string[]; params: NoInfer<Params>; groupKey?: string },
): Promise<void> {
  return notify(db, kind, { ...notice, nowMs, actor: { id: userId, place: "social" } });
}
