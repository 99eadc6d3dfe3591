import { signedIn } from "../../http/procedures";
import { readRanking } from "./readRanking";

export const rankingHandlers = {
  list: signedIn.rankings.list.handler(({ input, context: { db, userId, clock } }) =>
    readRanking(db, { ...input, viewerId: userId, nowMs: clock.nowMs() }),
  ),
};
