import { oc } from "@orpc/contract";
import { ORDER_STATES } from "@stomp/rules/store/order";
import * as z from "zod";
import { byId, done, id, pageOf, pageQuery } from "../common";
import { payment } from "../payments/endpoints";
import {
  cart,
  checkout,
  order,
  orderSummary,
  product,
  productDraft,
  quote,
  savedAddress,
  tracking,
} from "./schemas";

export const storeEndpoints = {
  listProducts: oc
    .route({ method: "GET", path: "/products" })
    .input(pageQuery)
    .output(pageOf(product)),
  getProduct: oc.route({ method: "GET", path: "/products/{id}" }).input(byId).output(product),
  listAddresses: oc
    .route({ method: "GET", path: "/addresses" })
    .output(z.object({ items: z.array(savedAddress) })),
  saveAddress: oc
    .route({ method: "PUT", path: "/addresses/{id}" })
    .input(savedAddress)
    .output(done),
  deleteAddress: oc.route({ method: "DELETE", path: "/addresses/{id}" }).input(byId).output(done),
  quote: oc
    .route({ method: "POST", path: "/quotes" })
    .input(z.object({ cart, usesCredits: z.boolean() }))
    .output(quote),
  checkOut: oc.route({ method: "POST", path: "/orders" }).input(checkout).output(order),
  listOrders: oc
    .route({ method: "GET", path: "/orders" })
    .input(pageQuery)
    .output(pageOf(orderSummary)),
  getOrder: oc.route({ method: "GET", path: "/orders/{id}" }).input(byId).output(order),
  payOrder: oc.route({ method: "POST", path: "/orders/{id}/payment" }).input(byId).output(payment),
  cancelOrder: oc.route({ method: "POST", path: "/orders/{id}/cancel" }).input(byId).output(done),
  operator: {
    listProducts: oc
      .route({ method: "GET", path: "/operator/products" })
      .input(pageQuery)
      .output(pageOf(product)),
    saveProduct: oc
      .route({ method: "PUT", path: "/operator/products/{id}" })
      .input(productDraft)
      .output(done),
    listOrders: oc
      .route({ method: "GET", path: "/operator/orders" })
      .input(pageQuery.extend({ state: z.enum(ORDER_STATES) }))
      .output(pageOf(orderSummary)),
    getOrder: oc.route({ method: "GET", path: "/operator/orders/{id}" }).input(byId).output(order),
    ship: oc
      .route({ method: "POST", path: "/operator/orders/{id}/ship" })
      .input(tracking.extend({ id }))
      .output(done),
    deliver: oc
      .route({ method: "POST", path: "/operator/orders/{id}/deliver" })
      .input(byId)
      .output(done),
    /** Cancels and refunds in full, before or after shipping. */
    refund: oc
      .route({ method: "POST", path: "/operator/orders/{id}/refund" })
      .input(byId)
      .output(done),
  },
};
