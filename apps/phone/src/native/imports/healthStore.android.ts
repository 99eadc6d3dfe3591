import Constants from "expo-constants";
import * as HealthConnect from "react-native-health-connect";
import { createHealthConnectStore } from "./healthConnect";

export const healthStore = createHealthConnectStore(
  HealthConnect,
  Constants.expoConfig?.android?.package,
);
