import type { PaymentsDevice } from "../../device/payments";

export function createPaymentsDevice(): PaymentsDevice {
  return {};
}
