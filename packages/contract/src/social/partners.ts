import { oc } from "@orpc/contract";
import { MAX_TRACK_SAMPLES } from "@stomp/rules/social/together";
import * as z from "zod";
import { namedAthlete } from "../account/schemas";
import { sharedActivity } from "../activities/schemas";
import { byId, done, id, instantMs, pageOf, pageQuery, position } from "../common";

const athletes = z.object({ items: z.array(namedAthlete) });
const activityAndAthlete = z.object({ id, athleteId: id });

const ownTag = sharedActivity
  .pick({ sport: true, day: true })
  .extend({ activityId: id, athlete: namedAthlete });
export type OwnTag = z.infer<typeof ownTag>;

/** "Trained with". Each `id` is an activity's. */
export const partnerEndpoints = {
  /** Takes samples of a track, so that it works before the activity is saved. */
  suggest: oc
    .route({ method: "POST", path: "/training-partners/suggestions" })
    .input(
      z.object({ samples: z.array(position.extend({ atMs: instantMs })).max(MAX_TRACK_SAMPLES) }),
    )
    .output(athletes),
  list: oc.route({ method: "GET", path: "/activities/{id}/partners" }).input(byId).output(athletes),
  tag: oc
    .route({ method: "PUT", path: "/activities/{id}/partners/{athleteId}" })
    .input(activityAndAthlete)
    .output(done),
  untag: oc
    .route({ method: "DELETE", path: "/activities/{id}/partners/{athleteId}" })
    .input(activityAndAthlete)
    .output(done),
  /** Where friends have tagged the athlete. */
  listOwnTags: oc
    .route({ method: "GET", path: "/me/tags" })
    .input(pageQuery)
    .output(pageOf(ownTag)),
  removeOwnTag: oc.route({ method: "DELETE", path: "/me/tags/{id}" }).input(byId).output(done),
};
