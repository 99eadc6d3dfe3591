import { signedIn } from "../../http/procedures";
import { readOwnTerritory, readVisitedCells } from "./ownTerritory";
import { readViewport } from "./viewport";

export const territoryHandlers = {
  listCells: signedIn.territory.listCells.handler(({ input, context: { db, userId, clock } }) =>
    readViewport(db, { viewerId: userId, bounds: input.bbox, nowMs: clock.nowMs() }),
  ),

  getOwn: signedIn.territory.getOwn.handler(({ context: { db, userId, clock } }) =>
    readOwnTerritory(db, userId, clock.nowMs()),
  ),

  listVisited: signedIn.territory.listVisited.handler(({ input, context: { db, userId } }) =>
    readVisitedCells(db, userId, input.bbox),
  ),
};
