import { useQuery } from "@tanstack/react-query";
import { useDevice } from "../../../device/context";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts } from "../../../i18n/wording";
import { Banner } from "../../../ui/Banner";
import { LocationBanner } from "../LocationBanner";
import { StorageBanner } from "../StorageBanner";
import { useLocationAccess } from "../useLocation";
import { useOfProgress } from "../useRecording";
import { runTexts } from "./texts";

/** The gravest thing that keeps the recording from measuring, if there is one. */
export function RunWarning({ isIndoors }: { isIndoors: boolean }) {
  const t = useTexts(runTexts);
  const { access } = useLocationAccess();
  const isStored = useOfProgress((progress) => progress?.isStored);
  const isGpsSilent = useOfProgress((progress) => progress?.gps === "silent");
  if (!isStored) return <StorageBanner />;
  if (isIndoors) return <StepsBanner />;
  if (access === "denied" || access === "approximate") return <LocationBanner />;
  if (!isGpsSilent) return null;
  return <Banner tone="warning" title={t("gpsSilent")} body={t("gpsSilentBody")} />;
}

function StepsBanner() {
  const t = useTexts(runTexts);
  const common = useTexts(commonTexts);
  const { stepCounter, openSystemSettings } = useDevice();
  const { data: access } = useQuery({
    queryKey: ["treadmillStepAccess"],
    queryFn: () => stepCounter.readAccess(),
    networkMode: "always",
  });
  if (!access || access === "granted") return null;
  const openSettings = { label: common("openSettings"), onPress: () => void openSystemSettings() };
  return (
    <Banner
      tone="warning"
      title={t("noSteps")}
      body={t("noStepsBody")}
      action={access === "denied" ? openSettings : undefined}
    />
  );
}
