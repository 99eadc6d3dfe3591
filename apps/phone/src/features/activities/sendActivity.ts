import { activityDetails } from "@stomp/contract/activities/schemas";
import { fromByteArray } from "base64-js";
import type { Upload } from "../../data/exchange";
import { refusalCodeOf } from "../../data/failure";
import { findRecord } from "../../data/records";
import type { Session } from "../../data/session";
import { refetchCells } from "../territory/useCells";
import { findStoredTrack } from "./localActivities";

/** Brings the server up to an activity's present state on this phone: new, edited or deleted. */
export async function sendActivity(session: Session, { id, stamp }: Upload): Promise<void> {
  const { api, db } = session;
  const activity = (await findRecord(db, "activity", id))?.body;
  const stored = await findStoredTrack(session, id);

  if (!activity) {
    await deleteOnServer(session, id);
  } else if (stored && !stored.isUploaded) {
    const { source, timeZone } = activity;
    await api.activities.save({
      ...activityDetails.parse(activity),
      id,
      stamp,
      source,
      timeZone,
      track: fromByteArray(stored.bytes),
    });
    await db.transaction((sql) =>
      sql.run("UPDATE track SET isUploaded = 1 WHERE activityId = ?", [id]),
    );
  } else {
    await api.activities.edit({ ...activityDetails.parse(activity), id, stamp });
  }
  refetchCells(session);
}

async function deleteOnServer({ api }: Session, id: string): Promise<void> {
  try {
    await api.activities.delete({ id });
  } catch (error) {
    // It was deleted before it had ever been sent.
    if (refusalCodeOf(error) !== "NOT_FOUND") throw error;
  }
}
