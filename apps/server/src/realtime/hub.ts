import { createGroups } from "@stomp/rules/groups";
import type { Announcement } from "./publish";

export type Listener = {
  /** Takes a server message as JSON in UTF-8. */
  deliver(message: Buffer): void;
  /** Of one channel, or of the sign-in and every channel. */
  recheck(channel?: string): void;
};

export type Hub = ReturnType<typeof createHub>;

/** Who is listening on this instance. */
export function createHub() {
  const byChannel = createGroups<Listener>();
  const byAthlete = createGroups<Listener>();

  function receive(line: string): void {
    const announcement: Announcement = JSON.parse(line);
    if (announcement.type === "event") {
      // It is a server message as it stands, so all listeners share one copy of its bytes.
      const message = Buffer.from(line);
      for (const listener of byChannel.list(announcement.channel)) listener.deliver(message);
    } else if (announcement.type === "recheckChannel") {
      for (const listener of byChannel.list(announcement.channel))
        listener.recheck(announcement.channel);
    } else {
      for (const listener of announcement.userIds.flatMap(byAthlete.list)) listener.recheck();
    }
  }

  return { byChannel, byAthlete, receive };
}
