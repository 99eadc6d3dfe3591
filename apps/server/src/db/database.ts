import type { Kysely } from "kysely";
import type { AccountTables } from "./tables/account";
import type { ActivitiesTables } from "./tables/activities";
import type { AuthTables } from "./tables/auth";
import type { BaseTables } from "./tables/base";
import type { ChampionshipsTables } from "./tables/championships";
import type { CreditsTables } from "./tables/credits";
import type { ImportsTables } from "./tables/imports";
import type { LiveTables } from "./tables/live";
import type { MediaTables } from "./tables/media";
import type { MessagesTables } from "./tables/messages";
import type { NotificationsTables } from "./tables/notifications";
import type { PaymentsTables } from "./tables/payments";
import type { PlansTables } from "./tables/plans";
import type { ProfessionalsTables } from "./tables/professionals";
import type { ProgressTables } from "./tables/progress";
import type { RankingsTables } from "./tables/rankings";
import type { RoutesTables } from "./tables/routes";
import type { SocialTables } from "./tables/social";
import type { StoreTables } from "./tables/store";
import type { SubscriptionTables } from "./tables/subscription";
import type { SupportTables } from "./tables/support";
import type { TerritoryTables } from "./tables/territory";

export type Tables = BaseTables &
  AccountTables &
  ActivitiesTables &
  AuthTables &
  ChampionshipsTables &
  CreditsTables &
  ImportsTables &
  LiveTables &
  MediaTables &
  MessagesTables &
  NotificationsTables &
  PaymentsTables &
  PlansTables &
  ProfessionalsTables &
  ProgressTables &
  RankingsTables &
  RoutesTables &
  SocialTables &
  StoreTables &
  SubscriptionTables &
  SupportTables &
  TerritoryTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
