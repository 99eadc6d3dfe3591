import type { Channel } from "@stomp/contract/realtime/channel";
import type { ServerContext } from "../context";

/** Who may listen to a channel. It is asked on subscribing and at each recheck. */
export type ChannelAccess = {
  channel: Channel<unknown>;
  mayListen(context: ServerContext, listener: { userId: string; key: string }): Promise<boolean>;
};

/** For a channel whose key is an athlete's id and which nobody else may hear. */
export function ownChannel(channel: Channel<unknown>): ChannelAccess {
  return { channel, mayListen: async (_, { userId, key }) => key === userId };
}
