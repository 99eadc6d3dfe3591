import foodTable from "@stomp/phone/assets/foods.data.json";
import type { HealthDevice } from "@stomp/phone/src/device/health";
import { FakeBarcodeCamera } from "./FakeBarcodeCamera";
import { createFakeFoodFacts } from "./fakeFoodFacts";
import { createFakePickers } from "./fakePickers";
import type { StandInTools } from "./standInTools";

export function createHealthStandIns(tools: StandInTools) {
  return {
    ...createFakePickers(tools),
    BarcodeCamera: FakeBarcodeCamera,
    loadFoodTable: async () => foodTable.foods,
    foodFacts: createFakeFoodFacts(tools),
  } satisfies HealthDevice;
}
