import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import {
  NO_BODY_DATA,
  physiologyOn,
  type BodyData,
  type Physiology,
} from "@stomp/rules/activities/body";
import type { Day } from "@stomp/rules/time";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery } from "../../../data/hooks";
import { findRecord, listRecords, saveRecords, type RecordChange } from "../../../data/records";
import type { Session } from "../../../data/session";
import { useFormat } from "../../../i18n/wording";

const CENTIMETRES_PER_INCH = 2.54;

/** The weight is the latest that was logged. */
export type Body = BodyData & { weightKg: number | null };

export function useBody(): UseQueryResult<Body> {
  return useLocalQuery({ key: ["body"], topics: ["bodyData", "weight"], read: readBody });
}

/** For a `FormNumber` that holds centimetres. */
export function useHeightUnit(): { unit: string; scale?: number } {
  return useFormat().distanceUnit === "km"
    ? { unit: "cm" }
    : { unit: "in", scale: CENTIMETRES_PER_INCH };
}

export async function readPhysiology(session: Session, day: Day): Promise<Physiology> {
  const body = await readBody(session);
  return physiologyOn(day, body, body.weightKg);
}

export async function saveBody(
  session: Session,
  { weightKg: kg, ...body }: Body,
  day: Day,
): Promise<void> {
  const changes: RecordChange[] = [{ kind: "bodyData", id: SOLE_ID, body }];
  if (kg !== null && kg !== (await readBody(session)).weightKg) {
    const [ofToday] = await listRecords(session.db, "weight", { days: { from: day, to: day } });
    const id = ofToday?.id ?? session.device.newId();
    changes.push({
      kind: "weight",
      id,
      day,
      body: { bodyFatPct: null, ...ofToday?.body, day, kg, source: "manual" },
    });
  }
  await saveRecords(session, changes);
}

async function readBody({ db }: Session): Promise<Body> {
  const stored = await findRecord(db, "bodyData", SOLE_ID);
  const [weight] = await listRecords(db, "weight", { limit: 1 });
  return { ...(stored?.body ?? NO_BODY_DATA), weightKg: weight?.body.kg ?? null };
}
