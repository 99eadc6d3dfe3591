import { liveChannel, mapChannels } from "@stomp/contract/live/channels";
import type { Gathering } from "@stomp/contract/live/schemas";
import type { Clock } from "@stomp/rules/time";
import { inTransaction } from "../../db/transaction";
import { signedIn } from "../../http/procedures";
import { ownChannel, type ChannelAccess } from "../../realtime/channelAccess";
import { addPoints } from "./addPoints";
import { listGatherings, mayWatchGathering, type Asker } from "./audiences";
import { readFriendsMap, readGatheringMap } from "./liveMaps";
import { startShare, stopShare } from "./shares";
import { findWatchableRun, listWatchers, watchRun } from "./watchRun";

const { live } = signedIn;

export const liveHandlers = {
  listGatherings: live.listGatherings.handler(async ({ context }) => ({
    items: await listGatherings(context.db, askerOf(context)),
  })),
  start: live.start.handler(async ({ input, context }) => {
    const runner = { ...askerOf(context), sessionId: context.sessionId };
    await inTransaction(context.db, (db) => startShare(db, runner, input));
    return {};
  }),
  addPoints: live.addPoints.handler(async ({ input, context }) => ({
    receivedUntilMs: await addPoints(context, askerOf(context), input),
  })),
  stop: live.stop.handler(async ({ input, context }) => {
    await inTransaction(context.db, (db) => stopShare(db, askerOf(context), input.id));
    return {};
  }),
  listWatchers: live.listWatchers.handler(({ input, context }) =>
    listWatchers(context.db, askerOf(context), input.id),
  ),
  watch: live.watch.handler(({ input, context }) => watchRun(context.db, askerOf(context), input)),
  getFriendsMap: live.getFriendsMap.handler(({ context }) =>
    readFriendsMap(context.db, askerOf(context)),
  ),
  getMap: live.getMap.handler(({ input, context }) =>
    readGatheringMap(context.db, askerOf(context), input),
  ),
};

export const liveChannels: ChannelAccess[] = [
  {
    channel: liveChannel,
    mayListen: async ({ db, clock }, { userId, key }) =>
      (await findWatchableRun(db, askerOf({ userId, clock }), key)) !== null,
  },
  ownChannel(mapChannels.friends),
  gatheringChannel("event"),
  gatheringChannel("championship"),
];

function gatheringChannel(kind: Gathering["kind"]): ChannelAccess {
  return {
    channel: mapChannels[kind],
    mayListen: ({ db, clock }, { userId, key: id }) =>
      mayWatchGathering(db, askerOf({ userId, clock }), { kind, id }),
  };
}

function askerOf({ userId, clock }: { userId: string; clock: Clock }): Asker {
  return { userId, nowMs: clock.nowMs() };
}
