import { oc } from "@orpc/contract";
import * as z from "zod";
import { appearance } from "../account/schemas";
import { byId, id, instantMs, pageOf, pageQuery } from "../common";

const notification = z.object({
  id,
  kind: z.string(),
  params: z.unknown(),
  /** The sum over the notices that were grouped into this one. */
  count: z.int(),
  /** Who caused the latest of them. */
  actor: appearance.nullable(),
  atMs: instantMs,
  isRead: z.boolean(),
});
export type Notification = z.infer<typeof notification>;

const unread = z.object({ unreadCount: z.int() });

export const notificationsEndpoints = {
  list: oc
    .route({ method: "GET", path: "/notifications" })
    .input(pageQuery)
    .output(pageOf(notification).extend(unread.shape)),
  markRead: oc
    .route({ method: "POST", path: "/notifications/{id}/read" })
    .input(byId)
    .output(unread),
  /** `upToMs` is the time of the newest one seen, so that a later one stays unread. */
  markAllRead: oc
    .route({ method: "POST", path: "/notifications/read" })
    .input(z.object({ upToMs: instantMs }))
    .output(unread),
};
