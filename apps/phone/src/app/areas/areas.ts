import type { Area } from "./area";
import { account } from "./account";
import { activities } from "./activities";
import { auth } from "./auth";
import { championships } from "./championships";
import { credits } from "./credits";
import { health } from "./health";
import { imports } from "./imports";
import { live } from "./live";
import { media } from "./media";
import { messages } from "./messages";
import { notifications } from "./notifications";
import { nutrition } from "./nutrition";
import { plans } from "./plans";
import { professionals } from "./professionals";
import { progress } from "./progress";
import { rankings } from "./rankings";
import { recording } from "./recording";
import { reports } from "./reports";
import { routes } from "./routes";
import { schedule } from "./schedule";
import { social } from "./social";
import { store } from "./store";
import { subscription } from "./subscription";
import { support } from "./support";
import { territory } from "./territory";
import { watch } from "./watch";
import { widgets } from "./widgets";

/** In the order of their menu entries. */
export const areas: Area[] = [
  account,
  auth,
  recording,
  activities,
  territory,
  progress,
  rankings,
  routes,
  health,
  nutrition,
  reports,
  schedule,
  plans,
  social,
  messages,
  live,
  championships,
  subscription,
  store,
  credits,
  professionals,
  imports,
  watch,
  widgets,
  media,
  notifications,
  support,
];
