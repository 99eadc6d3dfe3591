import { activityDetails } from "@stomp/contract/activities/schemas";
import { autoPausePreference, stridePreference } from "@stomp/contract/recording/preferences";
import type { Session } from "../../data/session";
import { wordingOf } from "../../i18n/wording";
import type { RecordingPlan } from "../../navigation/routes/recording";
import type { RecordingHeader } from "./recordingStore";

export function newHeader(
  session: Session,
  plan: RecordingPlan,
  startAtMs: number,
): RecordingHeader {
  const { sport, guideSketch = [], attachments = {} } = plan;
  return {
    id: session.device.newId(),
    sport,
    guideSketch,
    attachments,
    timeZone: wordingOf(session).format.timeZone,
    details: activityDetails.parse({ sport }),
    autoPause: session.preferences.get(autoPausePreference),
    startAtMs,
    endAtMs: null,
    events: [],
    strideM: session.preferences.get(stridePreference),
    correctedDistanceM: null,
  };
}
