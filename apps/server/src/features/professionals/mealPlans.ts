import type { MealPlan } from "@stomp/contract/nutrition/schemas";
import { mealPlanAssigned } from "@stomp/contract/professionals/notifications";
import type { Call } from "../../call";
import { notify } from "../../notifications/notify";
import { findRecord, publishRecord, type RecordKey } from "../../records/records";
import { readLink, type ByLink, type Link } from "./access";

export async function findMealPlan(call: Call, linkId: string): Promise<MealPlan | null> {
  return findRecord(call.db, keyOf(await readLink(call, "pro", linkId)));
}

export async function setMealPlan(
  call: Call,
  { linkId, plan }: ByLink & { plan: MealPlan | null },
): Promise<void> {
  const link = await readLink(call, "pro", linkId);
  await publishMealPlan(call, link, plan);
  if (plan)
    await notify(call.db, mealPlanAssigned, {
      userIds: [link.clientId],
      params: {},
      groupKey: linkId,
      nowMs: call.nowMs,
    });
}

export function publishMealPlan(
  { db, nowMs }: Call,
  link: Link,
  plan: MealPlan | null,
): Promise<void> {
  const body = plan && { ...plan, professionalName: link.professionalName, assignedAtMs: nowMs };
  return publishRecord(db, { ...keyOf(link), body });
}

function keyOf({ clientId, id }: Link): RecordKey<"assignedNutritionPlan"> {
  return { userId: clientId, kind: "assignedNutritionPlan", id };
}
