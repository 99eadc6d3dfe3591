import { asCommand } from "../../call";
import { withRole } from "../account/withRole";
import { deliverOrder, refundOrder, shipOrder } from "./orderChanges";
import { listOrders, readOrder } from "./orders";
import { listProducts } from "./products";
import { saveProduct } from "./saveProduct";

const operator = withRole("store").store.operator;

export const operatorHandlers = {
  listProducts: operator.listProducts.handler(({ input, context }) =>
    listProducts(context, "all", input.cursor),
  ),

  saveProduct: operator.saveProduct.handler(asCommand(saveProduct)),

  listOrders: operator.listOrders.handler(({ input: { state, cursor }, context }) =>
    listOrders(context.db, { state }, cursor),
  ),

  getOrder: operator.getOrder.handler(({ input, context }) => readOrder(context.db, input)),

  ship: operator.ship.handler(asCommand(shipOrder)),

  deliver: operator.deliver.handler(asCommand(deliverOrder)),

  refund: operator.refund.handler(asCommand(refundOrder)),
};
