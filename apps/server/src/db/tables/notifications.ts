import type { ExportRules } from "../exportRule";

export type NotificationsTables = Record<never, never>;

export const notificationsExports: ExportRules<NotificationsTables> = {};
