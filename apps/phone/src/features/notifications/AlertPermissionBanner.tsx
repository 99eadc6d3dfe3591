import { useMutation, useQuery } from "@tanstack/react-query";
import BellOff from "lucide-react-native/icons/bell-off";
import { useDevice } from "../../device/context";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { notificationTexts } from "./texts";

/** Shows nothing once the system allows alerts. */
export function AlertPermissionBanner({ hidesOnceDenied }: { hidesOnceDenied?: boolean }) {
  const t = useTexts(notificationTexts);
  const common = useTexts(commonTexts);
  const { notifier, openSystemSettings } = useDevice();
  const permission = useQuery({
    queryKey: ["alertPermission"],
    queryFn: notifier.readPermission,
    networkMode: "always",
  });
  const request = useMutation({
    mutationFn: notifier.requestPermission,
    onSuccess: () => permission.refetch(),
  });
  if (!permission.data || permission.data === "granted") return null;
  if (permission.data === "denied" && hidesOnceDenied) return null;

  // Once refused, the system no longer asks.
  const action =
    permission.data === "denied"
      ? { label: common("openSettings"), onPress: openSystemSettings }
      : { label: t("turnOn"), onPress: request.mutate };
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t("alertsOff")}
      body={t("alertsOffBody")}
      action={action}
    />
  );
}
