import type { ExportRules } from "../exportRule";

export type MessagesTables = Record<never, never>;

export const messagesExports: ExportRules<MessagesTables> = {};
