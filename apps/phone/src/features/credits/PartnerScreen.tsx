import type { PartnerState } from "@stomp/contract/credits/endpoints";
import { useQuery } from "@tanstack/react-query";
import Handshake from "lucide-react-native/icons/handshake";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useApi } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Screen } from "../../ui/Screen";
import { EmptyState, Loaded } from "../../ui/states";
import { CodeCards, ShareCodeButton } from "./CodeCards";
import { partnerTexts } from "./partnerTexts";

export function PartnerScreen() {
  const t = useTexts(partnerTexts);
  const query = useQuery(useApi().credits.getPartnership.queryOptions());
  return (
    <Screen
      title={t("program")}
      footer={query.data?.report && <ShareCodeButton report={query.data.report} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {({ state, report }) =>
          report ? <CodeCards report={report} /> : <NotYetPartner state={state} />
        }
      </Loaded>
    </Screen>
  );
}

function NotYetPartner({ state }: { state: PartnerState | null }) {
  const t = useTexts(partnerTexts);
  const navigation = useAppNavigation();
  if (state === "applied")
    return <EmptyState icon={Hourglass} title={t("applied")} body={t("appliedDetail")} />;
  return (
    <EmptyState
      icon={Handshake}
      title={t(state ?? "offer")}
      body={t("offerDetail")}
      action={{ label: t("apply"), onPress: () => navigation.navigate("PartnerApplication") }}
    />
  );
}
