import { randomUUID } from "node:crypto";
import {
  activityDetails,
  MAX_TITLE_LENGTH,
  type Activity,
} from "@stomp/contract/activities/schemas";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import type { Track } from "@stomp/rules/recording/track";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { parseInWorker } from "../../features/imports/parseInWorker";
import { callerOf } from "../../http/procedures";
import { limitBody, rawRoutes } from "../../http/rawRoutes";
import { readLocale } from "../../records/preferences";
import { saveActivity } from "../activities/saveActivity";

type ImportResult = { imported: Activity[]; skipped: { reason: string }[] };

export const importRoutes = rawRoutes().post(
  "/imports",
  limitBody("An activity file", 64),
  async (http) => {
    const { context } = http.var;
    const bytes = new Uint8Array(await http.req.arrayBuffer());
    return http.json(await importFile(context, callerOf(context).userId, bytes));
  },
);

async function importFile(
  context: ServerContext,
  userId: string,
  bytes: Uint8Array,
): Promise<ImportResult> {
  const file = (await parseInWorker(bytes)).activities[0]!;
  if (await isDuplicate(context.db, userId, decodeTrack(file.trackBytes))) {
    return {
      imported: [],
      skipped: [{ reason: "It is a duplicate of an activity that you already have." }],
    };
  }

  const { timeZone } = await readLocale(context.db, userId);
  const title = activityDetails.shape.title
    .catch(null)
    .parse(file.title?.slice(0, MAX_TITLE_LENGTH));
  const details = activityDetails.parse({ sport: file.sport, title });
  const upload = { userId, id: randomUUID(), timeZone, details, trackBytes: file.trackBytes };
  return { imported: [await saveActivity(context, { ...upload, source: "file" })], skipped: [] };
}

async function isDuplicate(
  db: Db,
  userId: string,
  { startAtMs, endAtMs }: Track,
): Promise<boolean> {
  const touching = await db
    .selectFrom("activity")
    .select(["startAtMs", "endAtMs"])
    .where("userId", "=", userId)
    .where("startAtMs", "<", endAtMs)
    .where("endAtMs", ">", startAtMs)
    .execute();
  return touching.some((other) => {
    const overlapMs = Math.min(endAtMs, other.endAtMs) - Math.max(startAtMs, other.startAtMs);
    return overlapMs > (endAtMs - startAtMs) / 2;
  });
}
