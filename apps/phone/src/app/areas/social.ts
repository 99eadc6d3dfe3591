import { eventAgenda } from "../../features/events/agenda";
import { AttendeesScreen, EventScreen } from "../../features/events/EventScreen";
import { EventSheet } from "../../features/events/EventSheet";
import { eventChangeView } from "../../features/events/notifications";
import { AthleteScreen } from "../../features/feed/AthleteScreen";
import { CommentSheet } from "../../features/feed/Comments";
import { PostActivityRow } from "../../features/feed/Feed";
import { cheerView, commentView } from "../../features/feed/notifications";
import { CheersScreen, PostScreen } from "../../features/feed/PostScreen";
import { PostSheet } from "../../features/feed/PostSheet";
import { FindGroupsScreen } from "../../features/groups/GroupLists";
import { GroupScreen } from "../../features/groups/GroupScreen";
import { GroupSheet } from "../../features/groups/GroupSheet";
import { InviteSheet } from "../../features/groups/InviteSheet";
import { MembersScreen } from "../../features/groups/MembersScreen";
import { invitationView } from "../../features/groups/notifications";
import { DecisionSheet } from "../../features/moderation/DecisionSheet";
import { reportView } from "../../features/moderation/notifications";
import { QueueMenuRow, QueueScreen } from "../../features/moderation/QueueScreen";
import { ReportSheet } from "../../features/moderation/ReportSheet";
import { addAgendaSource } from "../../features/schedule/agenda";
import { followView, friendView, tagView } from "../../features/social/notifications";
import { FindAthletesScreen, PeopleScreen } from "../../features/social/PeopleScreens";
import {
  BlockedAthletesScreen,
  OwnTagsScreen,
  SocialPrivacyCard,
} from "../../features/social/PrivacyScreens";
import { RequestsScreen } from "../../features/social/Requests";
import { RouteSafetyRows } from "../../features/social/RouteSafetyRows";
import { TagFriendsSheet, TrainedWithCard } from "../../features/social/TrainedWith";
import type { Area } from "./area";

export const social: Area = {
  start: (session) => addAgendaSource(session, eventAgenda),
  screens: {
    Athlete: AthleteScreen,
    FindAthletes: FindAthletesScreen,
    People: PeopleScreen,
    FriendRequests: RequestsScreen,
    BlockedAthletes: BlockedAthletesScreen,
    OwnTags: OwnTagsScreen,
    Post: PostScreen,
    Cheers: CheersScreen,
    Group: GroupScreen,
    FindGroups: FindGroupsScreen,
    GroupMembers: MembersScreen,
    Event: EventScreen,
    EventAttendees: AttendeesScreen,
    ModerationQueue: QueueScreen,
  },
  sheets: {
    TagFriends: TagFriendsSheet,
    EditPost: PostSheet,
    EditComment: CommentSheet,
    EditGroup: GroupSheet,
    InviteToGroup: InviteSheet,
    EditEvent: EventSheet,
    ReportAbuse: ReportSheet,
    DecideReport: DecisionSheet,
  },
  slots: {
    activityCards: TrainedWithCard,
    activityActions: PostActivityRow,
    routeActions: RouteSafetyRows,
    privacy: SocialPrivacyCard,
    menuWork: QueueMenuRow,
  },
  notifications: [
    friendView,
    followView,
    cheerView,
    commentView,
    tagView,
    invitationView,
    eventChangeView,
    reportView,
  ],
};
