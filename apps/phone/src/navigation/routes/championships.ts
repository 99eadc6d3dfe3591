import type { Decision } from "@stomp/contract/championships/reviews";
import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";
import type { ChampionshipKind } from "@stomp/rules/championships/championship";

export type ChampionshipsRoutes = {
  ChampionshipsOfKind: { kind: ChampionshipKind };
  Championship: { id: string };
  Standings: { id: string };
  TeamResult: { id: string; teamId: string };
  EntryActivities: { id: string };
  JoinWeightLoss: { id: string };
  SubmitResult: { id: string };
  ProofWeighIn: { id: string };
  AppealEntry: { id: string };
  ClaimPrize: { id: string };
  ManagedChampionships: undefined;
  ManageChampionship: { id: string };
  EditChampionship: { draft?: ChampionshipDraft };
  Announce: { id: string };
  PrizeClaims: { id: string };
  Team: undefined;
  CreateTeam: undefined;
  JoinTeam: undefined;
  ReviewQueue: { championshipId?: string };
  ReviewCase: { id: string };
  RuleOnCase: { id: string; decision: Decision };
  RequestReview: { activityId: string; isAppeal: boolean };
};
