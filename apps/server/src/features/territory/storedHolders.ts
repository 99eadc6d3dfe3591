import type { Share } from "@stomp/rules/territory/shares";

/** A view reads thousands of these, and pairs parse twice as fast as objects. */
export type StoredHolders = [holderId: string, weight: number][];

export function packHolders(holders: Share[]): StoredHolders {
  return holders.map(({ holderId, weight }) => [holderId, weight]);
}

export function unpackHolders(stored: StoredHolders): Share[] {
  return stored.map(([holderId, weight]) => ({ holderId, weight }));
}
