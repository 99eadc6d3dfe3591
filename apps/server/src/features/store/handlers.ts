import { asCommand, transact } from "../../call";
import { signedIn } from "../../http/procedures";
import { deleteAddress, listAddresses, saveAddress } from "./addresses";
import { checkOut, quoteCart } from "./checkout";
import { cancelOwnOrder } from "./orderChanges";
import { payOrder } from "./orderPayment";
import { listOrders, readOrder } from "./orders";
import { listProducts, readListedProduct } from "./products";

const { store } = signedIn;

export const buyerHandlers = {
  listProducts: store.listProducts.handler(({ input, context }) =>
    listProducts(context, "listed", input.cursor),
  ),

  getProduct: store.getProduct.handler(({ input, context }) =>
    readListedProduct(context, input.id),
  ),

  listAddresses: store.listAddresses.handler(async ({ context: { db, userId } }) => ({
    items: await listAddresses(db, userId),
  })),

  saveAddress: store.saveAddress.handler(asCommand(saveAddress)),

  deleteAddress: store.deleteAddress.handler(async ({ input, context: { db, userId } }) => {
    await deleteAddress(db, userId, input.id);
    return {};
  }),

  quote: store.quote.handler(({ input, context }) => quoteCart(context, context.userId, input)),

  checkOut: store.checkOut.handler(async ({ input, context }) => {
    await transact(context, (call) => checkOut(call, call.userId, input));
    return readOrder(context.db, { id: input.id, userId: context.userId });
  }),

  listOrders: store.listOrders.handler(({ input, context: { db, userId } }) =>
    listOrders(db, { userId }, input.cursor),
  ),

  getOrder: store.getOrder.handler(({ input, context: { db, userId } }) =>
    readOrder(db, { id: input.id, userId }),
  ),

  payOrder: store.payOrder.handler(({ input, context }) =>
    payOrder(context, context.userId, input.id),
  ),

  cancelOrder: store.cancelOrder.handler(asCommand(cancelOwnOrder)),
};
