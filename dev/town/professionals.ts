import type { Application } from "@stomp/contract/professionals/schemas";
import { CATEGORIES, type Category } from "@stomp/rules/professionals/sharing";
import { DAY_MS } from "@stomp/rules/time";
import { inTransaction } from "@stomp/server/db/transaction";
import { grantRole } from "@stomp/server/features/account/roles";
import { uploadPhoto } from "../testing/photos";
import {
  addSlot,
  APPLICATION,
  invite,
  linkUp,
  markPain,
  MEAL_PLAN,
} from "../testing/professionals";
import { pushRecord } from "../testing/pushRecord";
import { athleteOf, townDay, townTime, type Town, type TownAthlete } from "./town";

const PROFESSIONALS: Record<string, Partial<Application>> = {
  tempoloop: APPLICATION,
  temporepeats: {
    kind: "trainer",
    name: "Tempo Coaching",
    bio: "From a first 5 km to the marathon, with a track session on Tuesdays.",
    credentials: "Level 2 running coach",
  },
  tempostrides: {
    kind: "gym",
    name: "Harbour Strength",
    bio: "Strength and mobility classes for runners and cyclists.",
    credentials: "Licensed gym",
  },
  tempolaps: {
    kind: "school",
    name: "Riverside Running School",
    bio: "Technique courses in small groups, for all ages.",
    credentials: "Registered athletics club",
  },
};
const APPLICANT: Application = {
  ...APPLICATION,
  kind: "trainer",
  name: "Night Trail Coaching",
  bio: "Trail and hill training after work.",
  credentials: "Mountain running instructor",
};

/** What each of the nutritionist's other clients shares. */
const CLIENTS: Record<string, Category[]> = {
  riverrepeats: [...CATEGORIES],
  riverstrides: ["activities", "steps"],
  riverlaps: ["activities", "weight"],
  hillloop: ["food", "weight"],
  hillrepeats: ["activities"],
  parkloop: [],
};

/** One professional of each kind, and an application. The nutritionist has a full practice. */
export async function addProfessionals(town: Town): Promise<void> {
  for (const [handle, details] of Object.entries(PROFESSIONALS)) {
    const { id, api } = athleteOf(town, handle);
    await inTransaction(town.server.context.db, (db) => grantRole(db, id, "pro"));
    await api.professionals.applications.apply({ ...APPLICATION, ...details });
  }
  await athleteOf(town, "nighttrails").api.professionals.applications.apply(APPLICANT);
  await invite(athleteOf(town, "temporepeats"), athleteOf(town, "riverloop"));

  const nutritionist = athleteOf(town, "tempoloop");
  await pushRecord(nutritionist, {
    kind: "mealPlanTemplate",
    id: "steady-loss",
    day: null,
    body: MEAL_PLAN,
  });
  await athleteOf(town, "earlyloop").api.professionals.client.ask({
    proId: nutritionist.id,
    shared: ["food"],
  });
  await addClients(town, nutritionist);
  await careFor(town, nutritionist, athleteOf(town, "riverloop"));
}

async function addClients(town: Town, pro: TownAthlete): Promise<void> {
  const asPro = pro.api.professionals.pro;
  const linkIds: string[] = [];
  for (const [handle, shared] of Object.entries(CLIENTS))
    linkIds.push(await linkUp(pro, athleteOf(town, handle), shared));
  await markPain(athleteOf(town, "riverrepeats"), town.server.context.clock.nowMs() - DAY_MS);
  await asPro.assignTask({
    linkIds: linkIds.slice(2, 4),
    title: "Weigh in before breakfast",
    notes: "",
    dueAtMs: townTime(town, -2, 9),
  });

  for (const [index, linkId] of linkIds.entries())
    await addSlot(pro, townTime(town, 1 + (index % 2), 9 + index), linkId);
  for (const inDays of [1, 3, 5, 8])
    await asPro.addSlots({
      startAtMs: townTime(town, inDays, 15),
      durationMin: 45,
      count: 3,
      place: "Video call",
      linkId: null,
    });
}

async function careFor(town: Town, pro: TownAthlete, client: TownAthlete): Promise<void> {
  const asPro = pro.api.professionals.pro;
  const linkId = await linkUp(pro, client);
  await asPro.setMealPlan({ linkId, plan: { ...MEAL_PLAN, kcal: 2100 } });
  await asPro.assignTask({
    linkIds: [linkId],
    title: "Photograph three dinners",
    notes: "From above, with the whole plate in the picture.",
    dueAtMs: townTime(town, 3, 20),
  });
  await addSlot(pro, townTime(town, 2, 18), linkId);
  await asPro.addNote({
    linkId,
    day: townDay(town, -21),
    text: "First visit. Skips breakfast on running days. Agreed on half a kilo a week.",
    attachmentIds: [await uploadPhoto(pro)],
  });
  await asPro.addNote({
    linkId,
    day: townDay(town, -7),
    text: "On track. Hungry in the evenings, so more protein at lunch.",
    attachmentIds: [],
  });
}
