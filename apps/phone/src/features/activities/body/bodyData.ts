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
import { findRecord, listRecords } from "../../../data/records";
import type { Session } from "../../../data/session";

/** The weight is the latest that was logged. */
export type Body = BodyData & { weightKg: number | null };

export function useBody(): UseQueryResult<Body> {
  return useLocalQuery({ key: ["body"], topics: ["bodyData", "weight"], read: readBody });
}

export async function readPhysiology(session: Session, day: Day): Promise<Physiology> {
  const body = await readBody(session);
  return physiologyOn(day, body, body.weightKg);
}

async function readBody({ db }: Session): Promise<Body> {
  const stored = await findRecord(db, "bodyData", SOLE_ID);
  const [weight] = await listRecords(db, "weight", { limit: 1 });
  return { ...(stored?.body ?? NO_BODY_DATA), weightKg: weight?.body.kg ?? null };
}
