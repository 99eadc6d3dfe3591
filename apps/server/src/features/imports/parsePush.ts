import { readGarminPush } from "../../services/imports/garminPush";
import { parseWorkouts, type ParsedFile } from "./parseFile";

export type ParsedPush = {
  activities: { accountId: string; id: string; parsed: ParsedFile }[];
  /** Those who have withdrawn their consent on the provider's side. */
  leftAccountIds: string[];
};

/** Runs in a worker thread, since a push can reach 100 MB. Null for a body that is no push. */
export function parsePush(bytes: Uint8Array): ParsedPush | null {
  const push = readGarminPush(new TextDecoder().decode(bytes));
  if (!push) return null;
  const activities = push.activities.map(({ workout, ...ids }) => ({
    ...ids,
    parsed: parseWorkouts([workout]),
  }));
  return { ...push, activities };
}
