import type { Address } from "@stomp/contract/store/schemas";
import type { CancelReason, OrderState } from "@stomp/rules/store/order";
import type { Totals } from "@stomp/rules/store/totals";
import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type StoreTables = {
  product: {
    id: string;
    name: string;
    description: string;
    priceCents: number;
    isListed: Flag;
    createdAtMs: number;
  };
  /** `stock` is what can still be ordered, so it leaves out what is reserved. */
  productVariant: { id: string; productId: string; position: number; size: string; stock: number };
  productPhoto: { productId: string; position: number; mediaId: string };
  address: Address & { id: string; userId: string; savedAtMs: number };
  order: Totals & {
    id: string;
    userId: string | null;
    state: OrderState;
    cancelReason: CancelReason | null;
    currency: string;
    createdAtMs: number;
    paidAtMs: number | null;
    shippedAtMs: number | null;
    deliveredAtMs: number | null;
  };
  /** A copy of the item as it was at checkout. */
  orderLine: {
    orderId: string;
    variantId: string;
    name: string;
    size: string;
    priceCents: number;
    quantity: number;
  };
  /** The personal part of an order, which goes with the account while the amounts stay. */
  orderDelivery: Address & {
    orderId: string;
    userId: string;
    carrier: string | null;
    trackingCode: string | null;
  };
};

const CATALOGUE = { notExported: "The catalogue holds nothing of any athlete." };

export const storeExports: ExportRules<StoreTables> = {
  product: CATALOGUE,
  productVariant: CATALOGUE,
  productPhoto: CATALOGUE,
  address: { ownedBy: ["userId"] },
  order: { ownedBy: ["userId"] },
  orderLine: { through: { column: "orderId", table: "order" } },
  orderDelivery: { ownedBy: ["userId"] },
};
