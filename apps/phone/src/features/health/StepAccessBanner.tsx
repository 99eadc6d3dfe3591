import { useMutation, useQuery } from "@tanstack/react-query";
import Footprints from "lucide-react-native/icons/footprints";
import { useSession } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { storeSteps } from "./countSteps";
import { healthTexts } from "./texts";

export function StepAccessBanner() {
  const t = useTexts(healthTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const { stepCounter, openSystemSettings } = session.device;
  const access = useQuery({
    queryKey: ["stepAccess"],
    queryFn: () => stepCounter.readAccess(),
    networkMode: "always",
  });
  const request = useMutation({
    mutationFn: () => stepCounter.requestAccess(),
    onSuccess: () => Promise.all([access.refetch(), storeSteps(session)]),
  });
  if (!access.data || access.data === "granted") return null;
  if (access.data === "unavailable") return <Banner icon={Footprints} title={t("noStepCounter")} />;

  // Once refused, the system no longer asks.
  const action =
    access.data === "denied"
      ? { label: common("openSettings"), onPress: openSystemSettings }
      : { label: t("allow"), onPress: request.mutate };
  return (
    <Banner icon={Footprints} title={t("countSteps")} body={t("countStepsBody")} action={action} />
  );
}
