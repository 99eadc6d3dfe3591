import type { AthleteList } from "@stomp/contract/social/athletes";
import type { SocialEvent } from "@stomp/contract/social/events";
import type { Group } from "@stomp/contract/social/groups";
import type { Report, ReportTarget } from "@stomp/contract/social/moderation";
import type { CommentDraft, PostDraft } from "@stomp/contract/social/posts";

export type SocialRoutes = {
  FindAthletes: undefined;
  Athlete: { id: string };
  /** Without an id, the athlete's own. */
  People: { id?: string; list: AthleteList };
  FriendRequests: undefined;
  BlockedAthletes: undefined;
  TagFriends: { activityId: string };
  OwnTags: undefined;

  Post: { id: string };
  /** With an id it edits. */
  EditPost: Partial<PostDraft>;
  EditComment: CommentDraft;
  Cheers: { id: string };

  Group: { id: string };
  EditGroup: { group?: Group };
  FindGroups: undefined;
  GroupMembers: { group: Group };
  InviteToGroup: { id: string };

  Event: { id: string };
  EditEvent: { event?: SocialEvent; groupId?: string };
  EventAttendees: { id: string };

  ReportAbuse: { target: ReportTarget };
  ModerationQueue: undefined;
  DecideReport: { report: Report };
};
