import { randomUUID } from "node:crypto";
import type { ApiClient } from "@stomp/contract";
import type { MealPlan } from "@stomp/contract/nutrition/schemas";
import type { Application } from "@stomp/contract/professionals/schemas";
import { CATEGORIES, type Category } from "@stomp/rules/professionals/sharing";
import { utcDay } from "@stomp/rules/time";
import { pushRecord } from "./pushRecord";

type Athlete = { api: ApiClient };

export const APPLICATION: Application = {
  kind: "nutritionist",
  name: "Green Plate Nutrition",
  region: "PT.14",
  bio: "Everyday food for people who run: weight goals, race fuelling and plans that fit a working week.",
  credentials: "Registered dietitian, sports nutrition",
};

export const MEAL_PLAN: MealPlan = {
  name: "Steady loss",
  kcal: 1800,
  proteinG: 120,
  carbG: null,
  fatG: null,
  waterMl: 2500,
  notes: "Add a banana before runs of over an hour.",
  meals: {
    breakfast: { text: "Oats with yoghurt and fruit", items: [] },
    lunch: { text: "Rice, beans, chicken and a large salad", items: [] },
    snack: { text: "", items: [] },
    dinner: { text: "Fish with potatoes and greens", items: [] },
  },
};

/** The client asks and the professional accepts. Returns the link's id. */
export async function linkUp(
  pro: Athlete,
  client: Athlete,
  shared: Category[] = [...CATEGORIES],
): Promise<string> {
  const { id: proId } = await pro.api.account.get();
  const { linkId } = await client.api.professionals.client.ask({ proId, shared });
  await pro.api.professionals.pro.accept({ linkId });
  return linkId;
}

export async function invite(pro: Athlete, client: Athlete): Promise<string> {
  const { handle } = await client.api.account.get();
  return (await pro.api.professionals.pro.invite({ handle })).linkId;
}

/** An hour-long slot, open unless it is given a link. Returns its id. */
export async function addSlot(
  pro: Athlete,
  startAtMs: number,
  linkId: string | null = null,
): Promise<string> {
  const { ids } = await pro.api.professionals.pro.addSlots({
    startAtMs,
    durationMin: 60,
    place: "Mill Street 12",
    count: 1,
    linkId,
  });
  return ids[0]!;
}

export function markPain(athlete: Athlete, markedAtMs: number): Promise<void> {
  const day = utcDay(markedAtMs);
  const body = { planId: randomUUID(), sessionKey: day, status: "pain", markedOn: day, markedAtMs };
  return pushRecord(athlete, { kind: "planMark", id: day, day, body });
}
