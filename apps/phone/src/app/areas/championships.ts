import { KindScreen, WeightLossCard } from "../../features/championships/Championships";
import { ChampionshipScreen } from "../../features/championships/ChampionshipScreen";
import { EntryActivitiesScreen } from "../../features/championships/EntryActivitiesScreen";
import {
  AppealEntrySheet,
  ClaimPrizeSheet,
  SubmitResultSheet,
} from "../../features/championships/entrySheets";
import { championshipNotifications } from "../../features/championships/notifications";
import { AnnounceSheet } from "../../features/championships/organiser/AnnounceSheet";
import { ClaimsScreen } from "../../features/championships/organiser/ClaimsScreen";
import {
  ManagedScreen,
  OrganiserMenuRows,
} from "../../features/championships/organiser/ManagedScreen";
import { ManageScreen } from "../../features/championships/organiser/ManageScreen";
import { TermsSheet } from "../../features/championships/organiser/TermsSheet";
import { StandingsScreen, TeamResultScreen } from "../../features/championships/StandingsScreens";
import {
  JoinWeightLossSheet,
  ProofWeighInSheet,
} from "../../features/championships/weightLossSheets";
import { ActivityReviewCard, RequestReviewSheet } from "../../features/reviews/ActivityReview";
import { CaseScreen } from "../../features/reviews/CaseScreen";
import { QueueScreen } from "../../features/reviews/QueueScreen";
import { RulingSheet } from "../../features/reviews/RulingSheet";
import { TeamScreen } from "../../features/teams/Teams";
import { CreateTeamSheet, JoinTeamSheet } from "../../features/teams/teamSheets";

import "../../features/championships/refusals";
import type { Area } from "./area";

export const championships: Area = {
  screens: {
    ChampionshipsOfKind: KindScreen,
    Championship: ChampionshipScreen,
    Standings: StandingsScreen,
    TeamResult: TeamResultScreen,
    EntryActivities: EntryActivitiesScreen,
    ManagedChampionships: ManagedScreen,
    ManageChampionship: ManageScreen,
    PrizeClaims: ClaimsScreen,
    Team: TeamScreen,
    ReviewQueue: QueueScreen,
    ReviewCase: CaseScreen,
  },
  sheets: {
    JoinWeightLoss: JoinWeightLossSheet,
    SubmitResult: SubmitResultSheet,
    ProofWeighIn: ProofWeighInSheet,
    AppealEntry: AppealEntrySheet,
    ClaimPrize: ClaimPrizeSheet,
    EditChampionship: TermsSheet,
    Announce: AnnounceSheet,
    CreateTeam: CreateTeamSheet,
    JoinTeam: JoinTeamSheet,
    RequestReview: RequestReviewSheet,
    RuleOnCase: RulingSheet,
  },
  slots: {
    activityCards: ActivityReviewCard,
    weightCards: WeightLossCard,
    menuWork: OrganiserMenuRows,
  },
  notifications: championshipNotifications,
};
