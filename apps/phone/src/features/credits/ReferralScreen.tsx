import { useQuery } from "@tanstack/react-query";
import Ticket from "lucide-react-native/icons/ticket";
import { useApi } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { CodeCards, ShareCodeButton } from "./CodeCards";
import { creditTexts } from "./texts";

export function ReferralScreen({ navigation }: ScreenProps<"Referral">) {
  const t = useTexts(creditTexts);
  const format = useFormat();
  const query = useQuery(useApi().credits.getReferral.queryOptions());
  return (
    <Screen
      title={t("invite")}
      footer={query.data && <ShareCodeButton report={query.data} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {({ welcome, ...report }) => (
          <>
            <CodeCards report={report} />
            {welcome === "open" && (
              <Card isFlush>
                <ListRow
                  icon={Ticket}
                  title={t("enterCode")}
                  detail={t("enterCodeDetail")}
                  onPress={() => navigation.navigate("EnterReferralCode")}
                />
              </Card>
            )}
            {welcome === "entered" && (
              <Banner
                icon={Ticket}
                title={t("entered")}
                body={t("enteredDetail", {
                  welcome: format.money(report.welcomeCents, report.currency),
                })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
