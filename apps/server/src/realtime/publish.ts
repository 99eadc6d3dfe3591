import { addressOf, type Channel } from "@stomp/contract/realtime/channel";
import { broadcast } from "../db/broadcast";
import type { Db } from "../db/database";

// Inside a transaction, each of these takes effect once it has committed. They reach every instance.

export type Announcement =
  | { type: "event"; channel: string; event: unknown }
  | { type: "recheckAthletes"; userIds: string[] }
  | { type: "recheckChannel"; channel: string };

/** Listeners get only the fields that the channel declares. */
export function publish<Event>(
  db: Db,
  channel: Channel<Event>,
  key: string,
  event: NoInfer<Event>,
): void {
  announce(db, {
    type: "event",
    channel: addressOf(channel, key),
    event: channel.event.parse(event),
  });
}

/** After a sign-out, a deletion or a block: these athletes hear nothing more until their access is checked again. */
export function recheckAthletes(db: Db, userIds: string[]): void {
  announce(db, { type: "recheckAthletes", userIds });
}

/** The same for all who listen to one channel, such as when it ends. */
export function recheckChannel(db: Db, channel: Channel<unknown>, key: string): void {
  announce(db, { type: "recheckChannel", channel: addressOf(channel, key) });
}

function announce(db: Db, announcement: Announcement): void {
  broadcast(db, JSON.stringify(announcement));
}
