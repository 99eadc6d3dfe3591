import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Bug from "lucide-react-native/icons/bug";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useApi, useSession } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { useOnNotice } from "../../realtime/useOnNotice";
import { Button, IconButton } from "../../ui/Button";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { supportTexts } from "./texts";
import { TicketCard } from "./TicketCard";
import { TicketConversation } from "./TicketConversation";

export function SupportMenuRows() {
  const t = useTexts(supportTexts);
  const navigation = useAppNavigation();
  return (
    <>
      <ListRow icon={LifeBuoy} title={t("title")} onPress={() => navigation.navigate("Support")} />
      <ListRow
        icon={Bug}
        title={t("bug")}
        onPress={() => navigation.navigate("NewTicket", { kind: "bug" })}
      />
    </>
  );
}

export function SupportScreen({ navigation }: ScreenProps<"Support">) {
  const t = useTexts(supportTexts);
  const tickets = useInfiniteQuery(
    useApi().support.list.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ cursor }) }),
  );
  useOnNotice(() => tickets.refetch());
  return (
    <Screen
      title={t("title")}
      layout="fixed"
      actions={
        <IconButton
          icon={Bug}
          label={t("bug")}
          onPress={() => navigation.navigate("NewTicket", { kind: "bug" })}
        />
      }
      footer={
        <Button
          label={t("help")}
          onPress={() => navigation.navigate("NewTicket", { kind: "help" })}
        />
      }
    >
      <PagedList
        look="cards"
        query={tickets}
        keyOf={({ id }) => id}
        renderItem={(ticket) => (
          <TicketCard
            ticket={ticket}
            title={t(`${ticket.kind}Ticket`)}
            onPress={() => navigation.navigate("Ticket", { id: ticket.id })}
          />
        )}
        empty={{ icon: LifeBuoy, title: t("emptyTitle"), body: t("emptyBody") }}
      />
    </Screen>
  );
}

export function TicketScreen({ route }: ScreenProps<"Ticket">) {
  const common = useTexts(commonTexts);
  const { api, queries } = useSession();
  const query = useQuery(queries.support.get.queryOptions({ input: route.params }));
  useOnNotice(() => query.refetch());
  return <TicketConversation query={query} askerName={common("you")} send={api.support.reply} />;
}
