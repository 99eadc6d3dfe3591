import type { AccountRoutes } from "./routes/account";
import type { ActivitiesRoutes } from "./routes/activities";
import type { AppRoutes } from "./routes/app";
import type { AuthRoutes } from "./routes/auth";
import type { ChampionshipsRoutes } from "./routes/championships";
import type { CreditsRoutes } from "./routes/credits";
import type { HealthRoutes } from "./routes/health";
import type { ImportsRoutes } from "./routes/imports";
import type { LiveRoutes } from "./routes/live";
import type { MediaRoutes } from "./routes/media";
import type { MessagesRoutes } from "./routes/messages";
import type { NotificationsRoutes } from "./routes/notifications";
import type { NutritionRoutes } from "./routes/nutrition";
import type { PlansRoutes } from "./routes/plans";
import type { ProfessionalsRoutes } from "./routes/professionals";
import type { ProgressRoutes } from "./routes/progress";
import type { RankingsRoutes } from "./routes/rankings";
import type { RecordingRoutes } from "./routes/recording";
import type { ReportsRoutes } from "./routes/reports";
import type { RoutesRoutes } from "./routes/routes";
import type { ScheduleRoutes } from "./routes/schedule";
import type { SocialRoutes } from "./routes/social";
import type { StoreRoutes } from "./routes/store";
import type { SubscriptionRoutes } from "./routes/subscription";
import type { SupportRoutes } from "./routes/support";
import type { TerritoryRoutes } from "./routes/territory";
import type { WatchRoutes } from "./routes/watch";
import type { WidgetsRoutes } from "./routes/widgets";

/** Every screen by name, with its parameters. */
export type RouteList = AccountRoutes &
  ActivitiesRoutes &
  AppRoutes &
  AuthRoutes &
  ChampionshipsRoutes &
  CreditsRoutes &
  HealthRoutes &
  ImportsRoutes &
  LiveRoutes &
  MediaRoutes &
  MessagesRoutes &
  NotificationsRoutes &
  NutritionRoutes &
  PlansRoutes &
  ProfessionalsRoutes &
  ProgressRoutes &
  RankingsRoutes &
  RecordingRoutes &
  ReportsRoutes &
  RoutesRoutes &
  ScheduleRoutes &
  SocialRoutes &
  StoreRoutes &
  SubscriptionRoutes &
  SupportRoutes &
  TerritoryRoutes &
  WatchRoutes &
  WidgetsRoutes;
