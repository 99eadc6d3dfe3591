import { AddressesScreen } from "../../features/store/AddressesScreen";
import { AddressSheet } from "../../features/store/AddressSheet";
import { CartScreen } from "../../features/store/CartScreen";
import { CheckoutScreen } from "../../features/store/CheckoutScreen";
import { OperatorMenuRows, StoreMenuRows } from "../../features/store/MenuRows";
import { storeNotifications } from "../../features/store/notifications";
import { FulfilOrderScreen } from "../../features/store/operator/FulfilOrderScreen";
import { InventoryScreen } from "../../features/store/operator/InventoryScreen";
import { OrderQueueScreen } from "../../features/store/operator/OrderQueueScreen";
import { ProductSheet } from "../../features/store/operator/ProductSheet";
import { ShipSheet } from "../../features/store/operator/ShipSheet";
import { OrderScreen } from "../../features/store/OrderScreen";
import { OrdersScreen } from "../../features/store/OrdersScreen";
import { ProductScreen } from "../../features/store/ProductScreen";
import { StoreScreen } from "../../features/store/StoreScreen";
import type { Area } from "./area";

export const store: Area = {
  screens: {
    Store: StoreScreen,
    Product: ProductScreen,
    Cart: CartScreen,
    Checkout: CheckoutScreen,
    Addresses: AddressesScreen,
    Orders: OrdersScreen,
    Order: OrderScreen,
    Inventory: InventoryScreen,
    OrderQueue: OrderQueueScreen,
    FulfilOrder: FulfilOrderScreen,
  },
  sheets: { EditAddress: AddressSheet, EditProduct: ProductSheet, ShipOrder: ShipSheet },
  slots: { menuStore: StoreMenuRows, menuWork: OperatorMenuRows },
  notifications: storeNotifications,
};
