import { TICKET_STATES, type TicketState } from "@stomp/contract/support/schemas";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import Inbox from "lucide-react-native/icons/inbox";
import { useState } from "react";
import { useApi, useSession } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { useProfile } from "../account/profile";
import { supportTexts } from "./texts";
import { TicketCard } from "./TicketCard";
import { TicketConversation } from "./TicketConversation";
import { useRefreshTickets } from "./useRefreshTickets";

export function InboxMenuRow() {
  const t = useTexts(supportTexts);
  const navigation = useAppNavigation();
  if (!useProfile()?.roles.includes("organiser")) return null;
  return (
    <ListRow icon={Inbox} title={t("inbox")} onPress={() => navigation.navigate("SupportInbox")} />
  );
}

export function InboxScreen({ navigation }: ScreenProps<"SupportInbox">) {
  const t = useTexts(supportTexts);
  const [state, setState] = useState<TicketState>("open");
  const tickets = useInfiniteQuery(
    useApi().support.listInbox.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ state, cursor }),
    }),
  );
  const states = TICKET_STATES.map((value) => ({ value, label: t(value) }));
  return (
    <Screen title={t("inbox")} layout="fixed">
      <PagedList
        look="cards"
        query={tickets}
        header={<Segmented options={states} value={state} onChange={setState} />}
        keyOf={({ id }) => id}
        renderItem={(ticket) => (
          <TicketCard
            ticket={ticket}
            title={`@${ticket.handle}`}
            onPress={() => navigation.navigate("InboxTicket", { id: ticket.id })}
          />
        )}
        empty={{ icon: Inbox, title: t("inboxEmpty"), body: t("inboxEmptyBody") }}
      />
    </Screen>
  );
}

export function InboxTicketScreen({ route }: ScreenProps<"InboxTicket">) {
  const t = useTexts(supportTexts);
  const { api, queries } = useSession();
  const query = useQuery(queries.support.review.queryOptions({ input: route.params }));
  const close = useMutation(
    queries.support.close.mutationOptions({ onSuccess: useRefreshTickets() }),
  );

  const { data: ticket } = query;
  return (
    <TicketConversation query={query} askerName={`@${ticket?.handle}`} send={api.support.answer}>
      {ticket?.state !== "closed" && (
        <Button
          variant="plain"
          icon={Check}
          label={t("markSolved")}
          isBusy={close.isPending}
          onPress={() => close.mutate(route.params)}
        />
      )}
    </TicketConversation>
  );
}
