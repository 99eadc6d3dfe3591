import { INTEGRATIONS_RETURN_URL } from "@stomp/contract/imports/schemas";
import { timingSafeEqual } from "hono/utils/buffer";
import type { ServerContext } from "../../context";
import { CALLBACK_PATH } from "../../features/imports/integrations";
import { parsePushInWorker } from "../../features/imports/parseInWorker";
import type { ParsedPush } from "../../features/imports/parsePush";
import { forgetAccount, notePush } from "../../features/imports/providerAccounts";
import { ApiError, notFound } from "../../http/errors";
import { limitBody, rawRoutes } from "../../http/rawRoutes";
import { saveParsed } from "./saveParsed";

export const GARMIN_PUSH_PATH = "/integrations/garmin/push/:secret";

export const providerRoutes = rawRoutes()
  // Providers send the athlete only to a web address. The app, signed in, finishes from there.
  .get(CALLBACK_PATH, (http) =>
    http.redirect(INTEGRATIONS_RETURN_URL + new URL(http.req.url).search),
  )
  .use(GARMIN_PUSH_PATH, async (http, next) => {
    const secret = http.var.context.activityProviders.garmin?.push?.secret;
    if (!secret || !(await timingSafeEqual(secret, http.req.param("secret"))))
      throw notFound("endpoint");
    await next();
  })
  .post(GARMIN_PUSH_PATH, limitBody("A push", 100), async (http) => {
    const push = await parsePushInWorker(new Uint8Array(await http.req.arrayBuffer()));
    if (!push) throw new ApiError(400, "BAD_REQUEST", "The body is not a push from Garmin.");
    await receivePush(http.var.context, push);
    return http.json({});
  });

/** Garmin sends again whatever was not answered with 200, so the answer waits until all is saved. */
async function receivePush(
  context: ServerContext,
  { activities, leftAccountIds }: ParsedPush,
): Promise<void> {
  const { db, clock } = context;
  for (const accountId of leftAccountIds)
    await forgetAccount(db, { provider: "garmin", accountId });
  for (const { accountId, id, parsed } of activities) {
    const link = await notePush(db, { provider: "garmin", accountId }, clock.nowMs());
    if (link) await saveParsed(context, { userId: link.userId, source: "garmin", key: id }, parsed);
  }
}
