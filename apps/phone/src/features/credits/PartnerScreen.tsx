import type { PartnerState } from "@stomp/contract/credits/endpoints";
import { useQuery } from "@tanstack/react-query";
import ChartLine from "lucide-react-native/icons/chart-line";
import Coins from "lucide-react-native/icons/coins";
import Handshake from "lucide-react-native/icons/handshake";
import Hourglass from "lucide-react-native/icons/hourglass";
import Ticket from "lucide-react-native/icons/ticket";
import { useApi } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { useOnNotice } from "../../realtime/useOnNotice";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconDisc } from "../../ui/Icon";
import { LeadCard } from "../../ui/LeadCard";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { EmptyState, Loaded } from "../../ui/states";
import { CodeCards, ShareCodeButton } from "./CodeCards";
import { partnerTexts } from "./partnerTexts";

const PERKS = [
  { name: "ownCode", icon: Ticket },
  { name: "ownReward", icon: Coins },
  { name: "ownFigures", icon: ChartLine },
] as const;

export function PartnerScreen({ navigation }: ScreenProps<"Partner">) {
  const t = useTexts(partnerTexts);
  const query = useQuery(useApi().credits.getPartnership.queryOptions());
  useOnNotice(query.refetch);

  const footer = query.data?.report ? (
    <ShareCodeButton report={query.data.report} />
  ) : (
    query.data &&
    query.data.state !== "applied" && (
      <Button label={t("apply")} onPress={() => navigation.navigate("PartnerApplication")} />
    )
  );
  return (
    <Screen title={t("program")} footer={footer} onRefresh={query.refetch}>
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
  if (state === "applied")
    return <EmptyState icon={Hourglass} title={t("applied")} body={t("appliedDetail")} />;
  return (
    <>
      {state === "declined" && <Banner tone="warning" title={t("declined")} />}
      <LeadCard icon={Handshake} title={t("offer")} body={t("offerDetail")} />
      <Card isFlush>
        {PERKS.map(({ name, icon }) => (
          <ListRow key={name} leading={<IconDisc icon={icon} />} title={t(name)} />
        ))}
      </Card>
    </>
  );
}
