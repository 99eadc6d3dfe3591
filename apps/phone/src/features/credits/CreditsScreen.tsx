import type { CreditReason } from "@stomp/contract/credits/endpoints";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Coins from "lucide-react-native/icons/coins";
import Gift from "lucide-react-native/icons/gift";
import Handshake from "lucide-react-native/icons/handshake";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Undo from "lucide-react-native/icons/undo-2";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useRefresh } from "../../data/useRefresh";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { useOnNotice } from "../../realtime/useOnNotice";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Stat } from "../../ui/figures";
import { IconDisc, type IconSource } from "../../ui/Icon";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { signed } from "../../ui/signed";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { creditTexts } from "./texts";

const REASON_ICONS: Record<CreditReason, IconSource> = {
  welcome: Gift,
  referral: UserPlus,
  partner: Handshake,
  order: ShoppingBag,
  orderCancelled: Undo,
};

export function CreditsScreen({ navigation }: ScreenProps<"Credits">) {
  const t = useTexts(creditTexts);
  const balance = useQuery(useApi().credits.getBalance.queryOptions());
  useOnNotice(useRefresh("credits"));
  const footer = balance.data?.balanceCents ? (
    <Button label={t("spend")} onPress={() => navigation.navigate("Store")} />
  ) : (
    <Button label={t("invite")} onPress={() => navigation.navigate("Referral")} />
  );
  return (
    <Screen title={t("credits")} layout="fixed" footer={footer}>
      <Loaded query={balance}>{(data) => <Ledger {...data} />}</Loaded>
    </Screen>
  );
}

function Ledger({ balanceCents, currency }: { balanceCents: number; currency: string }) {
  const t = useTexts(creditTexts);
  const format = useFormat();
  const entries = useInfiniteQuery(
    useApi().credits.listEntries.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ cursor }) }),
  );
  return (
    <PagedList
      query={entries}
      onRefresh={useRefresh("credits")}
      header={
        <Card>
          <Stat
            variant="numberHero"
            value={format.money(balanceCents, currency)}
            label={t("toSpend")}
          />
        </Card>
      }
      keyOf={({ id }) => id}
      renderItem={({ reason, amountCents, createdAtMs }) => (
        <ListRow
          leading={<IconDisc icon={REASON_ICONS[reason]} />}
          title={t(reason)}
          detail={format.dateTime(createdAtMs)}
          trailing={
            <Text variant="numberSmall" colour={amountCents > 0 ? "accent" : "text"}>
              {signed(amountCents, (cents) => format.money(cents, currency))}
            </Text>
          }
        />
      )}
      empty={{ icon: Coins, title: t("none"), body: t("noneDetail") }}
    />
  );
}
