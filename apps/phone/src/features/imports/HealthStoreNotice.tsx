import { useMutation } from "@tanstack/react-query";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useLocalQuery, useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { useToast } from "../../ui/Toast";
import { useConsent } from "../account/profile";
import { connectionTexts } from "./connectionTexts";
import { hasEverAskedStore, healthLink } from "./healthLink";
import { connectHealthStore } from "./healthSync";

/** The consent alone syncs nothing, since each phone's system must also give access. */
export function HealthStoreNotice() {
  const t = useTexts(connectionTexts);
  const session = useSession();
  const showToast = useToast();
  const hasConsent = useConsent("healthSync").isGiven;
  const hasAsked = useLocalQuery({
    key: ["hasEverAskedStore"],
    topics: [healthLink.name],
    read: hasEverAskedStore,
  }).data;
  const name = t(session.device.healthStore.kind);
  const connect = useMutation({
    mutationFn: () => connectHealthStore(session),
    onSuccess: (access) => showToast(access === "asked" ? t("connected") : t(access, { name })),
  });
  if (!hasConsent || hasAsked !== false) return null;
  return (
    <Banner
      icon={HeartPulse}
      title={t("connectName", { name })}
      body={t("needsAccess")}
      action={{ label: t("connect"), onPress: connect.mutate }}
    />
  );
}
