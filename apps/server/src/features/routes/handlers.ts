import { asCommand, transact } from "../../call";
import { inTransaction } from "../../db/transaction";
import { signedIn } from "../../http/procedures";
import { deleteOwnRoute, publishRoute, rateRoute } from "./changeRoutes";
import { planConquest } from "./planConquest";
import { listNearbyRoutes, listOwnRoutes, readRoute } from "./readRoutes";

export const routeHandlers = {
  publish: signedIn.routes.publish.handler(({ input, context }) =>
    transact(context, (call) => publishRoute(call, { ...input, userId: call.userId })),
  ),

  listNearby: signedIn.routes.listNearby.handler(async ({ input, context: { db, userId } }) => ({
    items: await listNearbyRoutes(db, userId, { near: input }),
  })),

  listOwn: signedIn.routes.listOwn.handler(({ input, context: { db, userId } }) =>
    listOwnRoutes(db, userId, input.cursor),
  ),

  get: signedIn.routes.get.handler(({ input, context: { db, userId } }) =>
    readRoute(db, userId, input.id),
  ),

  delete: signedIn.routes.delete.handler(asCommand(deleteOwnRoute)),

  rate: signedIn.routes.rate.handler(({ input: { id, stars }, context: { db, userId } }) =>
    inTransaction(db, (db) => rateRoute(db, { userId, routeId: id, stars })),
  ),

  planConquest: signedIn.routes.planConquest.handler(async ({ input, context }) => ({
    items: await planConquest(context, { ...input, userId: context.userId }),
  })),
};
