import type { LocatedFix } from "@stomp/rules/recording/track";
import * as ExpoLocation from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";
import type { Location, LocationAccess } from "../../device/recording";

const TRACKING_TASK = "track-activity";

export const location: Location = {
  readAccess,

  async requestAccess(level) {
    const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
    if (granted && level === "always") await ExpoLocation.requestBackgroundPermissionsAsync();
    return readAccess();
  },

  watch(listener) {
    const options = {
      accuracy: ExpoLocation.Accuracy.High,
      timeInterval: 2000,
      distanceInterval: 0,
    };
    // With location switched off there are simply no fixes, which the screens show as searching.
    const watching = ExpoLocation.watchPositionAsync(options, (found) =>
      listener(fixOf(found)),
    ).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },

  async startTracking({ title, body }) {
    // Android refuses a start from the background, even of tracking that is under way.
    if (AppState.currentState !== "active" && (await isTracking())) return;
    // With location switched off, Android would accept the task and never give it a fix.
    if (Platform.OS === "android" && !(await ExpoLocation.hasServicesEnabledAsync()))
      await ExpoLocation.enableNetworkProviderAsync();
    await ExpoLocation.startLocationUpdatesAsync(TRACKING_TASK, {
      accuracy: ExpoLocation.Accuracy.BestForNavigation,
      activityType: ExpoLocation.ActivityType.Fitness,
      timeInterval: 1000,
      distanceInterval: 0,
      // The types call false the default, but iOS's code defaults to true.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopTracking() {
    if (await isTracking()) await ExpoLocation.stopLocationUpdatesAsync(TRACKING_TASK);
  },

  deliverTo(receiver) {
    defineTask<{ locations: ExpoLocation.LocationObject[] }>(
      TRACKING_TASK,
      async ({ data, error }) => {
        if (!error) await receiver(data.locations.map(fixOf));
      },
    );
  },
};

function isTracking(): Promise<boolean> {
  return ExpoLocation.hasStartedLocationUpdatesAsync(TRACKING_TASK);
}

async function readAccess(): Promise<LocationAccess> {
  const { granted, status, ios, android } = await ExpoLocation.getForegroundPermissionsAsync();
  if (!granted)
    return status === ExpoLocation.PermissionStatus.UNDETERMINED ? "undecided" : "denied";
  if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") return "approximate";
  return (await ExpoLocation.getBackgroundPermissionsAsync()).granted ? "always" : "foreground";
}

function fixOf({ timestamp, coords, mocked }: ExpoLocation.LocationObject): LocatedFix {
  return {
    atMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: known(coords.accuracy),
    speedMps: known(coords.speed),
    // An unknown altitude arrives as exactly zero.
    altitudeM: coords.altitude || undefined,
    mocked,
  };
}

/** iOS reports an unknown reading as a negative number. */
function known(reading: number | null): number | undefined {
  return reading === null || reading < 0 ? undefined : reading;
}
