import type { Activity } from "@stomp/contract/activities/schemas";
import type { Conquest } from "@stomp/contract/routes/schemas";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { GPS_SPORTS } from "@stomp/rules/activities/sport";
import type { Position } from "@stomp/rules/geo";
import { activityXp } from "@stomp/rules/progress/xp";
import {
  bestConquests,
  cellMetresAlong,
  CONQUEST_REACH_M,
  fittingLengths,
  forecastOf,
} from "@stomp/rules/routes/conquest";
import { distanceToLinesM, lengthM } from "@stomp/rules/routes/course";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { readContributions } from "../territory/standings";
import { foreseeZones } from "../territory/zoneDraws";
import { listNearbyRoutes } from "./readRoutes";

/** How many of the athlete's latest activities of a fitting length are considered. */
const OWN_OUTING_COUNT = 60;

type Wish = { userId: string; near: Position; distanceM: number };
type Candidate = Omit<Conquest, "capturedKeys" | "savedKeys" | "xp">;

export async function planConquest(
  { db, clock, random }: Pick<ServerContext, "db" | "clock" | "random">,
  wish: Wish,
): Promise<Conquest[]> {
  const candidates = [...(await readRoutes(db, wish)), ...(await readOwnOutings(db, wish))]
    .filter(({ awayM }) => awayM <= CONQUEST_REACH_M)
    .map((candidate) => {
      const lines = decodeSketch(candidate.sketch);
      return {
        candidate,
        cellMetres: cellMetresAlong(lines),
        endpoints: [lines[0]![0]!, lines.at(-1)!.at(-1)!],
      };
    });

  const nowMs = clock.nowMs();
  const keys = candidates.flatMap(({ cellMetres }) => [...cellMetres.keys()]);
  const contributions = await readContributions(db, keys, nowMs);
  const zonesAfter = await foreseeZones(db, wish.userId, random);

  return bestConquests(
    candidates.map(({ candidate, cellMetres, endpoints }) => {
      const forecast = forecastOf(cellMetres, {
        athleteId: wish.userId,
        contributions,
        zones: zonesAfter(endpoints),
        nowMs,
      });
      return {
        ...candidate,
        ...forecast,
        xp: activityXp(candidate.distanceM, forecast.capturedKeys.length).total,
      };
    }),
  );
}

async function readRoutes(db: Db, { userId, near, distanceM }: Wish): Promise<Candidate[]> {
  const routes = await listNearbyRoutes(db, userId, { near, ...fittingLengths(distanceM) });
  return routes.map((route) => ({
    ...route,
    source: { kind: "route", id: route.id, name: route.name },
  }));
}

async function readOwnOutings(db: Db, { userId, near, distanceM }: Wish): Promise<Candidate[]> {
  const { minM, maxM } = fittingLengths(distanceM);
  const latestIds = db
    .selectFrom("activity")
    .select("id")
    .where("userId", "=", userId)
    .where("status", "=", "saved")
    .where("sport", "in", GPS_SPORTS)
    .where((activity) => activity.between("distanceM", minM, maxM))
    .orderBy("startAtMs", "desc")
    .limit(OWN_OUTING_COUNT);
  const records = await db
    .selectFrom("record")
    .select("body")
    .where("userId", "=", userId)
    .where("kind", "=", "activity")
    .where("id", "in", latestIds)
    .orderBy("day", "desc")
    .execute();

  return records.map(({ body }) => {
    const { id, title, day, sketch, ascentM }: Activity = JSON.parse(body!);
    const lines = decodeSketch(sketch);
    return {
      source: { kind: "activity", id, name: title, day },
      sketch,
      ascentM,
      distanceM: Math.round(lengthM(lines)),
      awayM: Math.round(distanceToLinesM(near, lines)),
    };
  });
}
