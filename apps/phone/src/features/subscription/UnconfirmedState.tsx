import type { UseQueryResult } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { EmptyState, LoadingState } from "../../ui/states";
import { subscriptionTexts } from "./texts";

/** For when the phone has no recent word from the server. */
export function UnconfirmedState({ check }: { check: UseQueryResult }) {
  const t = useTexts(subscriptionTexts);
  const common = useTexts(commonTexts);
  if (!check.isError) return <LoadingState />;
  return (
    <EmptyState
      icon={CloudOff}
      title={t("unconfirmed")}
      body={t("unconfirmedDetail")}
      action={{ label: common("tryAgain"), onPress: check.refetch }}
    />
  );
}
