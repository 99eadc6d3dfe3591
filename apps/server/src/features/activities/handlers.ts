import { id } from "@stomp/contract/common";
import { writeGpx } from "@stomp/files/writeGpx";
import { linesOf } from "@stomp/rules/recording/path";
import { transact } from "../../call";
import type { Db } from "../../db/database";
import { notFound } from "../../http/errors";
import { callerOf, signedIn } from "../../http/procedures";
import { rawRoutes } from "../../http/rawRoutes";
import {
  listActivities,
  readActivity,
  readAnalysedActivity,
  readTrackBytes,
  type OwnActivity,
} from "./queries";
import { shareActivity } from "./sharedActivity";

export const activityReadHandlers = {
  list: signedIn.activities.list.handler(({ input, context: { db, userId } }) =>
    listActivities(db, userId, input.cursor),
  ),

  get: signedIn.activities.get.handler(({ input, context: { db, userId } }) =>
    readActivity(db, { userId, id: input.id }),
  ),

  share: signedIn.activities.share.handler(({ input, context }) =>
    transact(context, (call) => shareActivity(call, { userId: call.userId, id: input.id })),
  ),
  getTrack: signedIn.activities.getTrack.handler(async ({ input, context: { db, userId } }) => {
    const bytes = await readTrackBytes(db, { userId, id: input.id });
    return { track: Buffer.from(bytes).toString("base64") };
  }),
};

export const activityRoutes = rawRoutes().get("/activities/:id/gpx", async (http) => {
  const { context } = http.var;
  const activityId = id.safeParse(http.req.param("id")).data;
  if (!activityId) throw notFound("activity");

  const gpx = await readActivityGpx(context.db, {
    userId: callerOf(context).userId,
    id: activityId,
  });
  return http.body(gpx, 200, {
    "content-type": "application/gpx+xml; charset=utf-8",
    "content-disposition": `attachment; filename="${activityId}.gpx"`,
  });
});

async function readActivityGpx(db: Db, own: OwnActivity): Promise<string> {
  const { activity, analysis } = await readAnalysedActivity(db, own);
  return writeGpx({ title: activity.title, sport: activity.sport, lines: linesOf(analysis.path) });
}
