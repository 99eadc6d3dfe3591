import { notificationsChannel } from "@stomp/contract/notifications/channels";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Bug from "lucide-react-native/icons/bug";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useApi, useSession } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { useChannel } from "../../realtime/useChannel";
import { Button, IconButton } from "../../ui/Button";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { ReplyBox } from "./ReplyBox";
import { supportTexts } from "./texts";
import { TicketCard, TicketStatePill } from "./TicketCard";
import { TicketThread } from "./TicketThread";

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
  const t = useTexts(supportTexts);
  const common = useTexts(commonTexts);
  const { api, queries, userId } = useSession();
  const query = useQuery(queries.support.get.queryOptions({ input: route.params }));
  const refetch = () => query.refetch();
  useChannel(notificationsChannel, userId, { onEvent: refetch, catchUp: refetch });

  const { data: ticket } = query;
  return (
    <Screen
      title={t(ticket ? `${ticket.kind}Ticket` : "title")}
      actions={ticket && <TicketStatePill state={ticket.state} />}
      footer={ticket && <ReplyBox ticketId={ticket.id} send={api.support.reply} />}
      onRefresh={refetch}
    >
      <Loaded query={query}>
        {(ticket) => <TicketThread ticket={ticket} askerName={common("you")} />}
      </Loaded>
    </Screen>
  );
}
