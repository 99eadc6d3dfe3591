import { oc } from "@orpc/contract";
import * as z from "zod";
import { byId, pageOf, pageQuery } from "../common";
import { newMessage, newTicket, ticket, TICKET_STATES, ticketSummary } from "./schemas";

export const supportEndpoints = {
  list: oc
    .route({ method: "GET", path: "/support/tickets" })
    .input(pageQuery)
    .output(pageOf(ticketSummary)),
  create: oc.route({ method: "POST", path: "/support/tickets" }).input(newTicket).output(ticket),
  get: oc.route({ method: "GET", path: "/support/tickets/{id}" }).input(byId).output(ticket),
  /** It also opens a closed ticket again. */
  reply: oc
    .route({ method: "POST", path: "/support/tickets/{id}/messages" })
    .input(newMessage)
    .output(ticket),

  listInbox: oc
    .route({ method: "GET", path: "/organiser/tickets" })
    .input(pageQuery.extend({ state: z.enum(TICKET_STATES).default("open") }))
    .output(pageOf(ticketSummary)),
  review: oc.route({ method: "GET", path: "/organiser/tickets/{id}" }).input(byId).output(ticket),
  answer: oc
    .route({ method: "POST", path: "/organiser/tickets/{id}/messages" })
    .input(newMessage)
    .output(ticket),
  close: oc
    .route({ method: "POST", path: "/organiser/tickets/{id}/close" })
    .input(byId)
    .output(ticket),
};
