import { groupBy } from "../lists";
import { isCompetitive } from "../progress/effort";
import type { Day } from "../time";
import type { BestEffort } from "./bestEfforts";
import type { Source, Sport } from "./sport";
import type { ActivityStatus } from "./summary";

type Summary = {
  id: string;
  sport: Sport;
  source: Source;
  status: ActivityStatus;
  day: Day;
  startAt: string;
  bestEfforts: BestEffort[];
};

export type RecordMark = { activityId: string; day: Day; timeS: number };
/** `earlier` holds the records that `best` replaced, the latest first. */
export type PersonalRecord = {
  sport: Sport;
  distanceM: number;
  best: RecordMark;
  earlier: RecordMark[];
};

/** The shortest distance first. Equalling a record does not break it. */
export function personalRecordsOf(activities: readonly Summary[]): PersonalRecord[] {
  const efforts = activities
    .filter(isCompetitive)
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
    .flatMap(({ id, sport, day, bestEfforts }) =>
      bestEfforts.map(({ distanceM, timeS }) => ({
        sport,
        distanceM,
        mark: { activityId: id, day, timeS },
      })),
    );

  return [...groupBy(efforts, ({ sport, distanceM }) => `${sport} ${distanceM}`).values()]
    .map((attempts) => {
      const { sport, distanceM, mark: first } = attempts[0]!;
      const record: PersonalRecord = { sport, distanceM, best: first, earlier: [] };
      for (const { mark } of attempts) {
        if (mark.timeS >= record.best.timeS) continue;
        record.earlier.unshift(record.best);
        record.best = mark;
      }
      return record;
    })
    .sort((a, b) => a.distanceM - b.distanceM);
}
