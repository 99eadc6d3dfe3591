import type { Product, SavedAddress, Tracking } from "@stomp/contract/store/schemas";

export type StoreRoutes = {
  Store: undefined;
  Product: { id: string };
  Cart: undefined;
  Checkout: undefined;
  Addresses: undefined;
  EditAddress: { address?: SavedAddress };
  Orders: undefined;
  Order: { id: string; paysAtOnce?: boolean };
  Inventory: undefined;
  EditProduct: { product?: Product };
  OrderQueue: undefined;
  FulfilOrder: { id: string };
  ShipOrder: { id: string; tracking: Tracking };
};
