import type { Appearance, Role } from "@stomp/contract/account/schemas";
import type { NotificationKind } from "@stomp/contract/notifications/kind";
import { createContext } from "react";
import type { Format } from "../i18n/format";
import type { Texts, Translate } from "../i18n/texts";
import type { IconSource } from "../ui/Icon";
import type { ColourName } from "../ui/theme";
import type { Destination } from "./destination";

export const NOTIFICATION_TOPICS = [
  "game",
  "friends",
  "championships",
  "professionals",
  "store",
  "support",
] as const;

/** `actorName` is "Athlete", translated, for an anonymous actor and for none. */
type Facts<Params> = { params: Params; count: number; actorName: string; format: Format };

/** How one kind of notification looks and where it leads. */
export type NotificationView<Params = unknown, Key extends string = string> = {
  kind: NotificationKind<Params>;
  /** The heading of the kind's switch. */
  topic: (typeof NOTIFICATION_TOPICS)[number];
  /** For a kind that only this role gets. Nobody else is offered its switch. */
  role?: Role;
  icon: IconSource;
  colour?: ColourName;
  texts: Texts<Key>;
  /** The text of the kind's switch, such as "Territory lost". */
  switchText: NoInfer<Key>;
  describe(t: Translate<NoInfer<Key>>, facts: Facts<Params>): { title: string; body?: string };
  opens(params: Params, actor: Appearance | null): Destination;
};

/** Checks a view against its own kind and texts, and then lets it stand in one list with all others. */
export function defineNotificationView<Params, Key extends string>(
  view: NotificationView<Params, Key>,
): NotificationView {
  return { ...view, texts: view.texts as Texts<string> };
}

export const NotificationViewsContext = createContext<NotificationView[]>([]);
