import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";

export type ChampionshipsRoutes = {
  WeightLossChampionships: undefined;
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
  RequestReview: { activityId: string; isAppeal: boolean };
};
