import { oneAtATime } from "../../data/oneAtATime";
import { perSession, type Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import type { WidgetName, WidgetTimeline } from "../../device/watch";
import { wordingOf } from "../../i18n/wording";
import { agendaTopics } from "../schedule/agenda";
import { blankFace } from "./blankFace";
import { readTerritoryWidget, TERRITORY_TOPICS } from "./territoryWidget";
import { readTodayWidget, TODAY_TOPICS } from "./todayWidget";

const TOPICS = ["preference", ...TODAY_TOPICS, ...TERRITORY_TOPICS];

const updatesOf = perSession(oneAtATime);
const shownJsonOf = perSession(() => new Map<WidgetName, string>());

/** Refreshes after each change, and when the app comes or goes, perhaps on another day. */
export function keepWidgetsFresh(session: Session): Unsubscribe {
  let isWaiting = false;

  function refresh(): void {
    if (isWaiting) return;
    isWaiting = true;
    updatesOf(session)(async () => {
      isWaiting = false;
      const wording = wordingOf(session);
      await showIfChanged(session, "today", await readTodayWidget(session, wording));
      await showIfChanged(session, "territory", await readTerritoryWidget(session, wording));
    }).catch(console.error);
  }

  const isShown = (topic: string) =>
    TOPICS.includes(topic) || agendaTopics(session).includes(topic);
  const stopFollowingData = session.onChange((topics) => topics.some(isShown) && refresh());
  const stopFollowingApp = session.device.foreground.subscribe(refresh);
  return () => {
    stopFollowingData();
    stopFollowingApp();
  };
}

/** Waits its turn, so that no refresh under way can put the figures back. */
export function clearWidgets(session: Session): Promise<void> {
  const blank = { now: blankFace(wordingOf(session)), later: [] };
  return updatesOf(session)(async () => {
    await showIfChanged(session, "today", blank);
    await showIfChanged(session, "territory", blank);
  });
}

/** iOS rations a widget's reloads while the app is in the background. */
async function showIfChanged(
  session: Session,
  name: WidgetName,
  timeline: WidgetTimeline,
): Promise<void> {
  const json = JSON.stringify(timeline);
  if (shownJsonOf(session).get(name) === json) return;
  await session.device.widgets.show(name, timeline);
  shownJsonOf(session).set(name, json);
}
