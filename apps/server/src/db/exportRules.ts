import type { Tables } from "./database";
import type { ExportRule, ExportRules } from "./exportRule";
import { accountExports } from "./tables/account";
import { activitiesExports } from "./tables/activities";
import { authExports } from "./tables/auth";
import { baseExports } from "./tables/base";
import { championshipsExports } from "./tables/championships";
import { creditsExports } from "./tables/credits";
import { importsExports } from "./tables/imports";
import { liveExports } from "./tables/live";
import { mediaExports } from "./tables/media";
import { messagesExports } from "./tables/messages";
import { notificationsExports } from "./tables/notifications";
import { paymentsExports } from "./tables/payments";
import { plansExports } from "./tables/plans";
import { professionalsExports } from "./tables/professionals";
import { progressExports } from "./tables/progress";
import { rankingsExports } from "./tables/rankings";
import { routesExports } from "./tables/routes";
import { socialExports } from "./tables/social";
import { storeExports } from "./tables/store";
import { subscriptionExports } from "./tables/subscription";
import { supportExports } from "./tables/support";
import { territoryExports } from "./tables/territory";

export const EXPORT_RULES: Record<string, ExportRule<Record<string, unknown>>> = {
  ...accountExports,
  ...activitiesExports,
  ...authExports,
  ...baseExports,
  ...championshipsExports,
  ...creditsExports,
  ...importsExports,
  ...liveExports,
  ...mediaExports,
  ...messagesExports,
  ...notificationsExports,
  ...paymentsExports,
  ...plansExports,
  ...professionalsExports,
  ...progressExports,
  ...rankingsExports,
  ...routesExports,
  ...socialExports,
  ...storeExports,
  ...subscriptionExports,
  ...supportExports,
  ...territoryExports,
} satisfies ExportRules<Tables>;
