import { followSubscription } from "../../features/subscription/knownSubscription";
import {
  SubscriptionMenuRow,
  SubscriptionNotice,
} from "../../features/subscription/SubscriptionLinks";
import { SubscriptionScreen } from "../../features/subscription/SubscriptionScreen";
import type { Area } from "./area";

export const subscription: Area = {
  start: followSubscription,
  screens: { Subscription: SubscriptionScreen },
  slots: { menuAccount: SubscriptionMenuRow, homeNotices: SubscriptionNotice },
};
