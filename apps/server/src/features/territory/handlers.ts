import { signedIn } from "../../http/procedures";
import { readViewport } from "./viewport";

export const territoryHandlers = {
  listCells: signedIn.territory.listCells.handler(({ input, context: { db, userId, clock } }) =>
    readViewport(db, { viewerId: userId, bounds: input.bbox, nowMs: clock.nowMs() }),
  ),
};
