import { randomUUID } from "node:crypto";
import type { NewSlots, Slot } from "@stomp/contract/professionals/schemas";
import { MINUTE_MS } from "@stomp/rules/time";
import type { Call } from "../../call";
import { notFound } from "../../http/errors";
import { readLink, type Link } from "./access";
import { announce, requireFree, requireUpcoming, slotTaken } from "./slots";

export async function addSlots(
  call: Call,
  { count, ...first }: NewSlots,
): Promise<{ ids: string[] }> {
  const link = await findBookingLink(call, first);
  const slots = Array.from({ length: count }, (_, index) => ({
    ...first,
    id: randomUUID(),
    startAtMs: first.startAtMs + index * first.durationMin * MINUTE_MS,
  }));
  for (const slot of slots) {
    await requireRoomFor(call, slot, link);
    await call.db
      .insertInto("agendaSlot")
      .values({ ...slot, proId: call.userId })
      .execute();
    if (link) await announce(call, link, slot, "booked");
  }
  return { ids: slots.map(({ id }) => id) };
}

export async function updateSlot(call: Call, slot: Slot): Promise<void> {
  const before = await readOwnSlot(call, slot.id);
  const link = await findBookingLink(call, slot);
  // A client may have booked it while the form was open.
  if (before.linkId !== null && before.linkId !== slot.linkId) throw slotTaken();
  await requireRoomFor(call, slot, link);
  await call.db
    .updateTable("agendaSlot")
    .set({ ...slot, reopens: 0 })
    .where("id", "=", slot.id)
    .execute();
  if (link) await announce(call, link, slot, before.linkId ? "moved" : "booked");
}

export async function removeSlot(call: Call, { id }: { id: string }): Promise<void> {
  const slot = await readOwnSlot(call, id);
  const link = await findBookingLink(call, slot);
  await call.db.deleteFrom("agendaSlot").where("id", "=", id).execute();
  if (link) await announce(call, link, slot, "cancelled");
}

function readOwnSlot({ db, userId }: Call, id: string): Promise<Slot> {
  return db
    .selectFrom("agendaSlot")
    .selectAll()
    .where("id", "=", id)
    .where("proId", "=", userId)
    .executeTakeFirstOrThrow(() => notFound("slot"));
}

async function findBookingLink(call: Call, { linkId }: Pick<Slot, "linkId">): Promise<Link | null> {
  return linkId === null ? null : readLink(call, "pro", linkId);
}

async function requireRoomFor(call: Call, slot: Slot, link: Link | null): Promise<void> {
  requireUpcoming(call, slot);
  await requireFree(call.db, call.userId, slot);
  if (link) await requireFree(call.db, link.clientId, slot);
}
