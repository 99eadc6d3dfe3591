import type { EditStamp } from "@stomp/contract/sync/editStamp";

/** When an edit was made by the server's clock, and by which phone. */
export type Write = { updatedAtMs: number; writerId: string | null; sequence: number };

export function writeOf(stamp: EditStamp | undefined, nowMs: number): Write {
  if (!stamp) return { updatedAtMs: nowMs, writerId: null, sequence: 0 };
  return { updatedAtMs: nowMs - stamp.ageMs, writerId: stamp.writerId, sequence: stamp.sequence };
}

export function compareWrite(write: Write, stored: Write): "newer" | "repeat" | "older" {
  // One phone's edits are numbered, which is surer than times that depend on the network's delay.
  if (write.writerId !== null && write.writerId === stored.writerId) {
    if (write.sequence === stored.sequence) return "repeat";
    return write.sequence > stored.sequence ? "newer" : "older";
  }
  return write.updatedAtMs >= stored.updatedAtMs ? "newer" : "older";
}
