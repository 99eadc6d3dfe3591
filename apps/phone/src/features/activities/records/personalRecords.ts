import type { Activity } from "@stomp/contract/activities/schemas";
import { personalRecordsOf, type PersonalRecord } from "@stomp/rules/activities/personalRecords";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery } from "../../../data/hooks";
import type { Migrations } from "../../../data/migrate";
import type { Session } from "../../../data/session";

/**
 * Only the activities that hold or once held a record, and those stored since the last look, need
 * reading. When a holder is edited or deleted, any other may take its place, so all are read again.
 */
export const recordMigrations: Migrations = {
  "personalRecords-1": [
    "CREATE TABLE recordCandidate (activityId TEXT PRIMARY KEY, isHolder INTEGER NOT NULL)",
    `CREATE TRIGGER considerStoredActivity AFTER INSERT ON record WHEN new.kind = 'activity' BEGIN
       DELETE FROM recordCandidate WHERE activityId = new.id;
       INSERT OR IGNORE INTO recordCandidate VALUES (new.id, 0);
     END`,
    `CREATE TRIGGER forgetDeletedActivity AFTER DELETE ON record WHEN old.kind = 'activity'
     BEGIN DELETE FROM recordCandidate WHERE activityId = old.id; END`,
    `CREATE TRIGGER reconsiderAllActivities AFTER DELETE ON recordCandidate WHEN old.isHolder
     BEGIN INSERT OR REPLACE INTO recordCandidate SELECT id, 0 FROM record WHERE kind = 'activity'; END`,
  ],
};

export function usePersonalRecords(): UseQueryResult<PersonalRecord[]> {
  return useLocalQuery({
    key: ["personalRecords"],
    topics: ["activity"],
    read: async (session) => personalRecordsOf(await readRecordHolders(session)),
  });
}

/** The records that an activity holds, or will once it is saved. */
export function useRecordsHeldBy(activity: Activity): PersonalRecord[] {
  const holders = useLocalQuery({
    key: ["recordHolders"],
    topics: ["activity"],
    read: readRecordHolders,
  }).data;
  if (!holders) return [];
  const others = holders.filter(({ id }) => id !== activity.id);
  return personalRecordsOf([...others, activity]).filter(
    ({ best }) => best.activityId === activity.id,
  );
}

export async function readRecordHolders({ db }: Pick<Session, "db">): Promise<Activity[]> {
  let holders: Activity[] = [];
  await db.transaction(async (sql) => {
    const rows = await sql.run<{ body: string }>(
      "SELECT body FROM record WHERE kind = 'activity' AND id IN (SELECT activityId FROM recordCandidate)",
    );
    const candidates = rows.map(({ body }): Activity => JSON.parse(body));
    const marks = personalRecordsOf(candidates).flatMap(({ best, earlier }) => [best, ...earlier]);
    const holderIds = new Set(marks.map(({ activityId }) => activityId));

    await sql.run(
      "UPDATE recordCandidate SET isHolder = activityId IN (SELECT value FROM json_each(?))",
      [JSON.stringify([...holderIds])],
    );
    await sql.run("DELETE FROM recordCandidate WHERE NOT isHolder");
    holders = candidates.filter(({ id }) => holderIds.has(id));
  });
  return holders;
}
