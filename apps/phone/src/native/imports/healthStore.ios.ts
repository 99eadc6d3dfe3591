import * as HealthKit from "@kingstinct/react-native-healthkit";
import { createHealthKitStore } from "./healthKit";

export const healthStore = createHealthKitStore(HealthKit);
