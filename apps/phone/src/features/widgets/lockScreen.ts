import { SECOND_MS } from "@stomp/rules/time";
import { oneAtATime } from "../../data/oneAtATime";
import { perSession, type Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import type { LockScreenFace } from "../../device/watch";
import { wordingOf } from "../../i18n/wording";
import { sportTexts } from "../activities/sports";
import { isUnderWay, type Progress } from "../recording/progress";
import { storedHeader } from "../recording/recordingStore";
import { recordingTexts } from "../recording/texts";
import { ownTerritoryTexts } from "../territory/ownTerritoryTexts";
import { followSparingly } from "../watch/followSparingly";
import { LINKS } from "./links";

const UPDATE_GAP_MS = 5000;

const updatesOf = perSession(oneAtATime);

export function showRecordingOnLockScreen(session: Session): Unsubscribe {
  const { lockScreen } = session.device;
  // The app may have died between the end of a recording and the end of its display.
  void update(session, async () => {
    if (!(await storedHeader.read(session.db))) await lockScreen.hide();
  });
  return followSparingly(session, UPDATE_GAP_MS, (progress) => {
    if (isUnderWay(progress))
      void update(session, () => lockScreen.show(faceOf(session, progress)));
    else void hideLockScreen(session);
  });
}

export function hideLockScreen(session: Session): Promise<void> {
  return update(session, () => session.device.lockScreen.hide());
}

/** iOS refuses where Live Activities are off, and a start in the background. The next update tries again. */
function update(session: Session, work: () => Promise<void>): Promise<void> {
  return updatesOf(session)(work).catch(() => {});
}

function faceOf(session: Session, progress: Progress): LockScreenFace {
  const { sport, status, movingS, distanceM, speedMps, capturedCount } = progress;
  const { language, format } = wordingOf(session);
  const isMoving = status === "moving";
  const sportName = sportTexts[language](sport);
  return {
    url: LINKS.recording,
    title: isMoving ? sportName : `${sportName} · ${recordingTexts[language]("paused")}`,
    time: format.duration(movingS),
    countsFromMs: isMoving ? Math.round(session.device.clock.nowMs() - movingS * SECOND_MS) : null,
    distance: format.distance(distanceM),
    tempo: format.tempo(speedMps, sport),
    cells: ownTerritoryTexts[language]("cells", { count: capturedCount }),
  };
}
