import type { Slot } from "@stomp/contract/professionals/schemas";
import type { Day } from "@stomp/rules/time";
import type { Selectable } from "kysely";
import type { Call } from "../../call";
import type { Tables } from "../../db/database";
import { notFound } from "../../http/errors";
import { readLink, type ByLink, type InLink, type Link } from "./access";
import { announce, listSlotsOfMonth, requireFree, requireUpcoming, slotTaken } from "./slots";

export async function listOpenSlots(
  call: Call,
  { linkId, month }: ByLink & { month: Day },
): Promise<Slot[]> {
  const { proId } = await readLink(call, "client", linkId);
  const slots = await listSlotsOfMonth(call, proId, month);
  return slots.filter((slot) => slot.linkId === null && slot.startAtMs > call.nowMs);
}

export async function book(
  call: Call,
  { linkId, id, insteadOfId }: InLink & { insteadOfId?: string },
): Promise<void> {
  const { db, userId } = call;
  const link = await readLink(call, "client", linkId);
  const slot = await db
    .selectFrom("agendaSlot")
    .selectAll()
    .where("id", "=", id)
    .where("proId", "=", link.proId)
    .executeTakeFirstOrThrow(() => notFound("slot"));
  if (slot.linkId === linkId) return;
  if (slot.linkId !== null) throw slotTaken();

  requireUpcoming(call, slot);
  if (insteadOfId) await cancelAppointment(call, { linkId, id: insteadOfId });
  await requireFree(db, userId, slot);
  await db.updateTable("agendaSlot").set({ linkId, reopens: 1 }).where("id", "=", id).execute();
  await announce(call, link, slot, "booked");
}

export async function cancelAppointment(call: Call, { linkId, id }: InLink): Promise<void> {
  const link = await readLink(call, "client", linkId);
  const slot = await selectAppointments(call, link)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("appointment"));
  requireUpcoming(call, slot);
  await release(call, link, slot);
}

export async function releaseAppointments(call: Call, link: Link): Promise<void> {
  for (const slot of await selectAppointments(call, link).execute())
    await release(call, link, slot);
}

function selectAppointments({ db }: Call, link: Link) {
  return db.selectFrom("agendaSlot").selectAll().where("linkId", "=", link.id);
}

async function release(
  call: Call,
  link: Link,
  slot: Selectable<Tables["agendaSlot"]>,
): Promise<void> {
  const { db, nowMs } = call;
  if (slot.reopens && slot.startAtMs > nowMs)
    await db.updateTable("agendaSlot").set({ linkId: null }).where("id", "=", slot.id).execute();
  else await db.deleteFrom("agendaSlot").where("id", "=", slot.id).execute();
  await announce(call, link, slot, "cancelled");
}
