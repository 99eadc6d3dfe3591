import { serverRecord } from "../sync/recordKind";
import { eventFields } from "./events";

export const socialRecords = {
  /** Under the event's id, for the schedule and its reminders, which work offline. */
  attendedEvent: serverRecord(eventFields.pick({ title: true, startAtMs: true, placeName: true })),
};
