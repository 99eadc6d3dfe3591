import { countdownPreference } from "@stomp/contract/recording/preferences";
import { isGpsSport, isOnFoot } from "@stomp/rules/activities/sport";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { usePreference } from "../../data/hooks";
import { useDevice } from "../../device/context";
import { useAppNavigation } from "../../navigation/navigation";
import type { RecordingPlan } from "../../navigation/routes/recording";
import { isPrecise, useLocationAccess } from "./useLocation";
import { useRecorder, useRecording } from "./useRecording";

/** Asks for what the sport needs and opens the run screen. What stands in the way is shown on the Record tab. */
export function useStartRecording(): UseMutationResult<void, Error, RecordingPlan> {
  const navigation = useAppNavigation();
  const { stepCounter } = useDevice();
  const recorder = useRecorder();
  const isBusy = useRecording() !== null;
  const location = useLocationAccess();
  const [hasCountdown] = usePreference(countdownPreference);

  const mayLocate = async () =>
    isPrecise(location.access) || isPrecise(await location.ask("foreground"));

  return useMutation({
    async mutationFn(plan) {
      if (isBusy || (isGpsSport(plan.sport) && !(await mayLocate()))) {
        return navigation.popTo("Tabs", { screen: "Record" });
      }
      if (isOnFoot(plan.sport) && (await stepCounter.readAccess()) === "undecided") {
        await stepCounter.requestAccess();
      }
      if (hasCountdown) return navigation.navigate("Countdown", plan);
      await recorder.start(plan);
      navigation.navigate("Recording");
    },
  });
}
