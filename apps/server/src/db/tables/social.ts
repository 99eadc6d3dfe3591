import type {
  EventAudience,
  PostAudience,
  ReportKind,
  ReportReason,
} from "@stomp/contract/social/kinds";
import type { ReportState } from "@stomp/contract/social/moderation";
import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type TieKind = "follow" | "followRequest" | "friend" | "friendRequest";

export type SocialTables = {
  /** A friendship is two rows, one each way. */
  tie: { fromId: string; kind: TieKind; toId: string; createdAtMs: number };
  block: { id: string; blockerId: string; blockedId: string; createdAtMs: number };
  /** It may be made before its activity is uploaded, so `activityId` references nothing. */
  partnerTag: {
    userId: string;
    activityId: string;
    partnerId: string;
    isDeclined: Flag;
    createdAtMs: number;
  };

  socialGroup: {
    id: string;
    ownerId: string;
    name: string;
    description: string;
    isOpen: Flag;
    createdAtMs: number;
  };
  groupMember: {
    groupId: string;
    userId: string;
    state: "invited" | "member" | "removed";
    sinceMs: number;
  };
  socialEvent: {
    id: string;
    hostId: string;
    audience: EventAudience;
    groupId: string | null;
    title: string;
    description: string;
    startAtMs: number;
    timeZone: string;
    placeName: string;
    lat: number | null;
    lon: number | null;
  };
  eventAttendee: { eventId: string; userId: string; sinceMs: number };

  post: {
    id: string;
    authorId: string;
    audience: PostAudience;
    groupId: string | null;
    text: string;
    activityId: string | null;
    isEdited: Flag;
    createdAtMs: number;
  };
  postPhoto: { postId: string; position: number; mediaId: string };
  /** A clipped activity as JSON. `fingerprint` stands for the summary and zones that it was made from. */
  activityCard: { activityId: string; fingerprint: string; card: string };
  cheer: { postId: string; userId: string; createdAtMs: number };
  comment: {
    id: string;
    postId: string;
    authorId: string;
    text: string;
    isEdited: Flag;
    createdAtMs: number;
  };

  /** `text` is the content as it was reported, so that an edit cannot hide it. */
  abuseReport: {
    id: string;
    reporterId: string | null;
    authorId: string;
    kind: ReportKind;
    targetId: string;
    reason: ReportReason;
    note: string;
    text: string;
    state: ReportState;
    createdAtMs: number;
  };
  reportedPhoto: { reportId: string; mediaId: string };
};

export const socialExports: ExportRules<SocialTables> = {
  tie: { ownedBy: ["fromId", "toId"], mask: ["fromId", "toId"] },
  block: { ownedBy: ["blockerId"], omit: ["blockedId"] },
  // A tag can name an activity that is still on the phone, and its id must not reach the friend.
  partnerTag: {
    ownedBy: ["userId", "partnerId"],
    omit: ["activityId"],
    mask: ["userId", "partnerId"],
  },
  socialGroup: { ownedBy: ["ownerId"] },
  groupMember: { ownedBy: ["userId"] },
  socialEvent: { ownedBy: ["hostId"] },
  eventAttendee: { ownedBy: ["userId"] },
  post: { ownedBy: ["authorId"] },
  postPhoto: { through: { column: "postId", table: "post" } },
  activityCard: { notExported: "It is derived from the activity and the zones." },
  cheer: { ownedBy: ["userId"] },
  comment: { ownedBy: ["authorId"] },
  abuseReport: { ownedBy: ["reporterId"], omit: ["authorId"], mask: ["targetId"] },
  reportedPhoto: { notExported: "It names other athletes' photos." },
};
