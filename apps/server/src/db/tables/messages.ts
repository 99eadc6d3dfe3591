import type { ExportRules } from "../exportRule";

export type MessagesTables = {
  /** Of a group, or else of two athletes. */
  thread: {
    id: string;
    groupId: string | null;
    firstUserId: string | null;
    secondUserId: string | null;
    lastSequence: number;
  };
  message: {
    id: string;
    threadId: string;
    sequence: number;
    senderId: string;
    text: string;
    sentAtMs: number;
  };
  readMark: { threadId: string; userId: string; sequence: number };
};

export const messagesExports: ExportRules<MessagesTables> = {
  // A direct thread's id is made of both athletes' ids.
  thread: { ownedBy: ["firstUserId", "secondUserId"], mask: ["id", "firstUserId", "secondUserId"] },
  message: { ownedBy: ["senderId"], mask: ["threadId"] },
  readMark: { ownedBy: ["userId"], mask: ["threadId"] },
};
