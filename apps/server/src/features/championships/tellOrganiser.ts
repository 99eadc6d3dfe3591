import { organiserNeeded, type OrganiserTask } from "@stomp/contract/championships/notifications";
import { notify } from "../../notifications/notify";
import type { Championship, DbAndClock } from "./championships";

export async function tellOrganiser(
  { db, clock }: DbAndClock,
  { id, name, organiserId }: Championship,
  task: OrganiserTask,
): Promise<void> {
  await notify(db, organiserNeeded, {
    userIds: organiserId ? [organiserId] : [],
    params: { id, name, task },
    groupKey: `${task}:${id}`,
    nowMs: clock.nowMs(),
  });
}
