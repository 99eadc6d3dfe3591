import { PAYMENT_RETURN_LINK } from "@stomp/contract/payments/endpoints";
import Constants from "expo-constants";
import * as ExpoIap from "expo-iap";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import type { PaymentsDevice } from "../../device/payments";
import { createBilling } from "./billing";

export function createPaymentsDevice(): PaymentsDevice {
  const store = Platform.OS === "ios" ? "appStore" : "googlePlay";
  return {
    billing: createBilling(ExpoIap, store, Constants.expoConfig?.android?.package),
    async openPaymentPage(url) {
      // An auth session closes itself at the return link. Ephemeral spares iOS's question about signing in.
      await openAuthSessionAsync(url, PAYMENT_RETURN_LINK, { preferEphemeralSession: true });
    },
  };
}
