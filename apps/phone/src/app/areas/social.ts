import { DecisionSheet } from "../../features/moderation/DecisionSheet";
import { QueueMenuRow, QueueScreen } from "../../features/moderation/QueueScreen";
import { ReportSheet } from "../../features/moderation/ReportSheet";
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
  screens: {
    FindAthletes: FindAthletesScreen,
    People: PeopleScreen,
    FriendRequests: RequestsScreen,
    BlockedAthletes: BlockedAthletesScreen,
    OwnTags: OwnTagsScreen,
    ModerationQueue: QueueScreen,
  },
  sheets: {
    TagFriends: TagFriendsSheet,
    ReportAbuse: ReportSheet,
    DecideReport: DecisionSheet,
  },
  slots: {
    activityCards: TrainedWithCard,
    routeActions: RouteSafetyRows,
    privacy: SocialPrivacyCard,
    menuWork: QueueMenuRow,
  },
  notifications: [friendView, followView, tagView],
};
