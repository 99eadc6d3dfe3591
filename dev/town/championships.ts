import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";
import { moveBy } from "@stomp/rules/geo";
import { hasPosition } from "@stomp/rules/recording/track";
import { seededRandom } from "@stomp/rules/seededRandom";
import { DAY_MS, HOUR_MS, utcDayNumber } from "@stomp/rules/time";
import type { CallerContext } from "@stomp/server/context";
import { inTransaction } from "@stomp/server/db/transaction";
import { grantRole } from "@stomp/server/features/account/roles";
import { advanceChampionships, scoreTerritories } from "@stomp/server/features/championships/jobs";
import { joinChampionship } from "@stomp/server/features/championships/joining";
import {
  publishChampionship,
  saveChampionship,
} from "@stomp/server/features/championships/organise";
import {
  issueProofCode,
  submitResult,
  weighIn,
} from "@stomp/server/features/championships/submissions";
import { drawPicture } from "../device/drawPicture";
import { createStoppedClock } from "../movableClock";
import { buildChampionship } from "../testing/championshipBuilders";
import { uploadPhoto } from "../testing/photos";
import { streetTrack } from "./streets";
import { athleteOf, saveRun, type Town, type TownAthlete } from "./town";

const ORGANISER_HANDLE = "hillloop";
const TEAM_NAMES = ["River Rats", "Hill Goats", "Early Birds"];
const TEAM_SIZE = 6;
/** The stand-in camera counts its seeds up from zero, and a picture that matched would be flagged. */
const PROOF_PICTURE_SEED = -1;

/** Its days count from today. */
type Plan = Partial<ChampionshipDraft> & { fromDay: number; toDay: number };

/** One of each kind: three live, one in review, and a paid one that is open. */
export async function addChampionships(town: Town): Promise<void> {
  const { context } = town.server;
  await inTransaction(context.db, (db) => grantRole(db, organiserOf(town).id, "organiser"));
  await addDistances(town);
  await addTerritory(town);
  await addTeams(town);
  await addWeightLoss(town);
  await advanceChampionships.run(context);
  await scoreTerritories.run(context);
}

async function addDistances(town: Town): Promise<void> {
  const id = await hold(town, town.athletes.slice(0, 18), {
    name: "Town mileage",
    prize: "Race shoes of your choice",
    prizePlaces: 3,
    sports: ["run", "walk"],
    needsPhoto: true,
    rules: "Send one photo from any of your runs with your result.",
    fromDay: -6,
    toDay: 7,
  });
  const text = "The riverside path is open again after the repairs.";
  await organiserOf(town).api.championships.organiser.announce({ id, text });
  await hold(town, [], {
    name: "Harbour week",
    prize: "A sports watch",
    feeCents: 1500,
    fromDay: 4,
    toDay: 11,
  });
}

async function addTerritory(town: Town): Promise<void> {
  const entrants = town.athletes.slice(0, 12);
  const id = await hold(town, entrants, {
    kind: "territory",
    name: "Old town takeover",
    prize: "A year of club membership",
    fromDay: -16,
    toDay: -2,
  });
  const suspect = entrants[4]!;
  const then = actingOn(town, suspect, -3);
  await saveTramRide(then);
  await submitResult(then, {
    id,
    photoId: await uploadPhoto(suspect, drawPicture(PROOF_PICTURE_SEED)),
  });
}

async function addTeams(town: Town): Promise<void> {
  for (const [index, name] of TEAM_NAMES.entries()) {
    const [captain, ...others] = town.athletes.slice(index * TEAM_SIZE, (index + 1) * TEAM_SIZE);
    const { teams } = captain!.api.championships;
    await teams.create({ name });
    const code = (await teams.getOwn()).team!.inviteCode;
    for (const { api } of others) await api.championships.teams.join({ code });
  }
  await hold(town, town.athletes.slice(0, TEAM_NAMES.length * TEAM_SIZE), {
    kind: "team",
    name: "Club cup",
    prize: "Dinner for the whole team",
    countedMembers: 3,
    fromDay: -9,
    toDay: 5,
  });
}

async function addWeightLoss(town: Town): Promise<void> {
  const entrants = town.athletes.slice(12, 16);
  const id = await hold(town, entrants, {
    kind: "weightLoss",
    name: "Lighter in six weeks",
    prize: "Three visits to a nutritionist",
    fromDay: -21,
    toDay: 21,
  });
  for (const [index, athlete] of entrants.entries()) {
    const startKg = 84 + 5 * index;
    for (const { day, kg } of [
      { day: -20, kg: startKg },
      { day: -1, kg: startKg - 0.6 * (index + 1) },
    ]) {
      const then = actingOn(town, athlete, day);
      const { code } = await issueProofCode(then, { id });
      await weighIn(then, { id, kg, code, photoId: await uploadPhoto(athlete, drawPicture(kg)) });
    }
  }
}

/** Publishes a championship and enters the athletes, before its start. */
async function hold(
  town: Town,
  entrants: TownAthlete[],
  { fromDay, toDay, ...terms }: Plan,
): Promise<string> {
  const draft = buildChampionship(midnightOf(town, fromDay), {
    ...terms,
    endAtMs: midnightOf(town, toDay),
  });
  const day = Math.min(0, fromDay - 1);
  const eligibility = { birthDay: "1990-01-01", heightCm: 175, kg: 90 };
  await inTransaction(town.server.context.db, async (db) => {
    const organiser = { ...actingOn(town, organiserOf(town), day), db };
    await saveChampionship(organiser, draft);
    await publishChampionship(organiser, draft);
    for (const athlete of entrants)
      await joinChampionship(
        { ...actingOn(town, athlete, day), db },
        { id: draft.id, eligibility },
      );
  });
  return draft.id;
}

/** Recorded as a run, with poor reception on the way, so that the moderator has something to see. */
async function saveTramRide(context: CallerContext): Promise<void> {
  const outing = {
    home: { x: 8, y: -6 },
    lengthM: 5000,
    speedMps: 9,
    startAtMs: context.clock.nowMs() - HOUR_MS,
  };
  const track = streetTrack(outing, seededRandom(7));
  const fixes = track.fixes.map((fix, second) =>
    hasPosition(fix) && second % 70 === 30
      ? { ...fix, ...moveBy(fix, 90, 70), accuracyM: 120 }
      : fix,
  );
  await saveRun(context, { ...track, fixes });
}

function organiserOf(town: Town): TownAthlete {
  return athleteOf(town, ORGANISER_HANDLE);
}

function actingOn(town: Town, { id }: TownAthlete, day: number): CallerContext {
  return { ...town.server.context, userId: id, clock: createStoppedClock(midnightOf(town, day)) };
}

function midnightOf({ server }: Town, day: number): number {
  return (utcDayNumber(server.context.clock.nowMs()) + day) * DAY_MS;
}
