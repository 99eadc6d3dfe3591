import type { NamedAthlete } from "@stomp/contract/account/schemas";
import type { Activity } from "@stomp/contract/activities/schemas";
import type { Analysis } from "@stomp/rules/recording/analyser";
import { createContext, use, type ComponentType } from "react";

/** The places where an area can add to a screen that another area owns, and what it is told there. */
export type SlotProps = {
  /** Mounted for as long as the athlete is signed in. */
  overlay: object;
  homeHeader: object;
  homeNotices: object;
  homeCards: object;
  /** Rows of the Menu's sections. */
  menuProfile: object;
  menuTraining: object;
  menuProgress: object;
  menuGear: object;
  menuStore: object;
  menuAccount: object;
  menuHelp: object;
  /** Rows for professionals, organisers and store operators. Each checks the role itself. */
  menuWork: object;
  /** Cards of the Integrations screen. */
  integrations: object;
  /** Cards of the weight hub. */
  weightCards: object;
  /** Cards of the Privacy screen. */
  privacy: object;
  /** Cards of a Summary. Before saving, the activity is an estimate that the server has not seen. */
  activityCards: { activity: Activity; analysis?: Analysis; isSaved: boolean };
  /** Rows under a saved activity. */
  activityActions: { activity: Activity };
  /** Rows under someone else's route. */
  routeActions: { routeId: string };
  /** Round buttons in the title rows of the Social tab, of another's profile and, for its members, of a group. */
  socialHeader: object;
  athleteActions: { athlete: NamedAthlete };
  groupActions: { groupId: string };
  /** Above the feed's posts. */
  feedHeader: object;
  /** Rows for an event's attendees. */
  eventActions: { eventId: string };
  /** Round controls of the run screen. */
  runControls: { activityId: string };
  /** Cards above the run screen's figures. */
  runCards: { activityId: string };
  /** Cards above the Record tab's Start button. */
  startCards: object;
};

export type SlotFillers = { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };

export const SlotsContext = createContext<SlotFillers[]>([]);

/** Shows what each area has for this place, in the areas' order. */
export function Slot<Name extends keyof SlotProps>(props: { name: Name } & SlotProps[Name]) {
  return use(SlotsContext).map((fillers, index) => {
    const Filler: ComponentType<SlotProps[Name]> | undefined = fillers[props.name];
    return Filler && <Filler key={index} {...props} />;
  });
}
