import { anyone } from "../http/procedures";
import type { Area } from "./area";
import { account } from "./account";
import { activities } from "./activities";
import { auth } from "./auth";
import { championships } from "./championships";
import { credits } from "./credits";
import { imports } from "./imports";
import { live } from "./live";
import { media } from "./media";
import { messages } from "./messages";
import { notifications } from "./notifications";
import { payments } from "./payments";
import { plans } from "./plans";
import { professionals } from "./professionals";
import { progress } from "./progress";
import { rankings } from "./rankings";
import { routes } from "./routes";
import { social } from "./social";
import { store } from "./store";
import { subscription } from "./subscription";
import { support } from "./support";
import { sync } from "./sync";
import { territory } from "./territory";

export const areas: Area[] = [
  account,
  activities,
  auth,
  championships,
  credits,
  imports,
  live,
  media,
  messages,
  notifications,
  payments,
  plans,
  professionals,
  progress,
  rankings,
  routes,
  social,
  store,
  subscription,
  support,
  sync,
  territory,
];

export const router = anyone.router({
  account: account.handlers,
  activities: activities.handlers,
  auth: auth.handlers,
  championships: championships.handlers,
  credits: credits.handlers,
  imports: imports.handlers,
  live: live.handlers,
  messages: messages.handlers,
  notifications: notifications.handlers,
  payments: payments.handlers,
  plans: plans.handlers,
  professionals: professionals.handlers,
  progress: progress.handlers,
  rankings: rankings.handlers,
  routes: routes.handlers,
  social: social.handlers,
  store: store.handlers,
  subscription: subscription.handlers,
  support: support.handlers,
  sync: sync.handlers,
  territory: territory.handlers,
});
