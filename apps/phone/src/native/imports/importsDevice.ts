import { INTEGRATIONS_RETURN_URL } from "@stomp/contract/imports/schemas";
import { openAuthSessionAsync } from "expo-web-browser";
import type { ImportsDevice } from "../../device/imports";
import { createFiles } from "./files";
import { healthStore } from "./healthStore";

export function createImportsDevice(): ImportsDevice {
  return {
    files: createFiles(),
    healthStore,
    async openConsentPage(url) {
      const result = await openAuthSessionAsync(url, INTEGRATIONS_RETURN_URL);
      return result.type === "success" ? result.url : null;
    },
  };
}
