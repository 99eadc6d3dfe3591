import { Panel, type ControlsProps } from "./parts";

const DECISIONS = { "Approve waiting payments": "approve", "Reject waiting payments": "reject" };
const PURCHASE_CHANGES = {
  "Renew the subscription": { state: "active", willRenew: true },
  "Turn off its renewal": { state: "active", willRenew: false },
  "Fail its renewal": { state: "grace", willRenew: true },
  "Expire or refund it": { state: "expired", willRenew: false },
};

export function PaymentsControls({ tools, device }: ControlsProps) {
  /** Changes the purchase in the fake store, and notifies the server as that store would. */
  async function changePurchase(changes: object): Promise<void> {
    await tools.control("/purchases", changes);
    for (const { token } of await device.billing.restore()) {
      await tools.fetch(`${tools.serverUrl}/webhooks/subscriptions/appStore`, {
        method: "POST",
        body: JSON.stringify({ purchaseId: token }),
      });
    }
  }

  return (
    <Panel title="Money">
      {Object.entries(DECISIONS).map(([label, outcome]) => (
        <button key={label} onClick={() => tools.control("/payments", { outcome })}>
          {label}
        </button>
      ))}
      {Object.entries(PURCHASE_CHANGES).map(([label, changes]) => (
        <button key={label} onClick={() => changePurchase(changes)}>
          {label}
        </button>
      ))}
    </Panel>
  );
}
