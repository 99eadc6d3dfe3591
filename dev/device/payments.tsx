import type { PaymentsDevice } from "@stomp/phone/src/device/payments";
import { Button, Text } from "react-native";
import type { BaseStandIns } from "./base";
import { createFakeBilling } from "./fakeBilling";
import type { StandInTools } from "./standInTools";

export function createPaymentsStandIns(tools: StandInTools, base: BaseStandIns): PaymentsDevice {
  return {
    billing: createFakeBilling(base),
    async openPaymentPage(url) {
      const outcome = await tools.present<string | null>((choose) => (
        <>
          <Text>A phone opens the payment provider's page here. What does the bank do?</Text>
          <Button title="Approve" onPress={() => choose("approve")} />
          <Button title="Reject" onPress={() => choose("reject")} />
          <Button title="Delay" onPress={() => choose("delay")} />
          <Button title="Close the page" color="grey" onPress={() => choose(null)} />
        </>
      ));
      if (outcome) await tools.control("/payments", { outcome, chargeId: url.split("/").at(-1) });
    },
  };
}
