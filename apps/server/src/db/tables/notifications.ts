import type { Generated } from "kysely";
import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

/** Where the actor acted, which decides the consent that shows their name. */
export type ActorPlace = "game" | "social";

export type NotificationsTables = {
  notification: {
    id: string;
    userId: string;
    kind: string;
    params: string;
    /** Cleared on reading, so that the next notice starts a new group. */
    groupKey: string | null;
    count: number;
    actorId: string | null;
    actorPlace: ActorPlace | null;
    atMs: number;
    isRead: Generated<Flag>;
  };
};

export const notificationsExports: ExportRules<NotificationsTables> = {
  notification: { ownedBy: ["userId"], omit: ["actorId", "groupKey"] },
};
