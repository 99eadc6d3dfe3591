import type { ListedClient } from "@stomp/contract/professionals/schemas";
import { needsAttention } from "@stomp/rules/professionals/attention";
import { matcherOf } from "@stomp/rules/textSearch";
import ListTodo from "lucide-react-native/icons/list-todo";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserPlus from "lucide-react-native/icons/user-plus";
import UserSearch from "lucide-react-native/icons/user-search";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useFormat, useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Avatar } from "../../../ui/Avatar";
import { Button, IconButton } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Stat, StatRow } from "../../../ui/figures";
import { Icon } from "../../../ui/Icon";
import { Row } from "../../../ui/layout";
import { List } from "../../../ui/List";
import { ListRow } from "../../../ui/ListRow";
import { Pill } from "../../../ui/Pill";
import { Screen } from "../../../ui/Screen";
import { SearchField } from "../../../ui/TextField";
import { useRefreshOnNotice } from "../hooks";
import { agendaTexts } from "../texts/agenda";
import { careTexts } from "../texts/care";
import { clientsTexts } from "../texts/clients";
import { sharingTexts } from "../texts/sharing";
import { useClients } from "./useClients";

export function ClientsScreen({ navigation }: ScreenProps<"Clients">) {
  const t = useTexts(clientsTexts);
  const care = useTexts(careTexts);
  const query = useClients();
  const [typed, setTyped] = useState("");
  useRefreshOnNotice();
  const { clients = [], waitingCount = 0 } = query.data ?? {};
  const matches = matcherOf(typed);
  const found = query.data?.clients.filter(({ athlete }) =>
    matches(`${athlete.name} @${athlete.handle}`),
  );
  const invite = { label: t("invite"), onPress: () => navigation.navigate("InviteClient") };
  const hasClients = clients.length > 0;
  return (
    <Screen
      title={t("clients")}
      layout="fixed"
      actions={<IconButton icon={UserPlus} {...invite} />}
      footer={
        hasClients && (
          <Button
            icon={ListTodo}
            label={care("assignTask")}
            onPress={() => navigation.navigate("ClientTask", {})}
          />
        )
      }
    >
      <List
        query={{ ...query, data: found }}
        header={
          <>
            {hasClients && <AttentionCard clients={clients} />}
            <Shortcuts waitingCount={waitingCount} />
            {hasClients && (
              <SearchField label={t("search")} value={typed} onChangeText={setTyped} />
            )}
          </>
        }
        keyOf={({ linkId }) => linkId}
        renderItem={(client) => <ClientRow client={client} />}
        empty={
          hasClients
            ? { icon: UserSearch, title: t("noMatch") }
            : { icon: Users, title: t("noClients"), body: t("noClientsBody"), action: invite }
        }
      />
    </Screen>
  );
}

function AttentionCard({ clients }: { clients: ListedClient[] }) {
  const t = useTexts(clientsTexts);
  const format = useFormat();
  const count = clients.filter(needsAttention).length;
  return (
    <Card>
      <StatRow>
        <Stat
          variant="numberLarge"
          value={format.number(count)}
          label={t("needAttention", { count })}
        />
        <Stat variant="numberLarge" value={format.number(clients.length)} label={t("inAll")} />
      </StatRow>
    </Card>
  );
}

function Shortcuts({ waitingCount }: { waitingCount: number }) {
  const t = useTexts(clientsTexts);
  const { navigate } = useAppNavigation();
  const isWaiting = waitingCount > 0;
  return (
    <Row gap={8} wraps style={{ rowGap: 0 }}>
      <Pill label={useTexts(agendaTexts)("agenda")} onPress={() => navigate("Agenda")} />
      <Pill
        isStrong={isWaiting}
        label={isWaiting ? `${t("requests")} · ${waitingCount}` : t("requests")}
        onPress={() => navigate("ClientRequests")}
      />
      <Pill
        label={useTexts(careTexts)("templates")}
        onPress={() => navigate("MealPlanTemplates")}
      />
    </Row>
  );
}

function ClientRow({ client }: { client: ListedClient }) {
  const { linkId, athlete, hasPain, overdueTaskCount, isQuiet } = client;
  const t = useTexts(clientsTexts);
  const sharing = useTexts(sharingTexts);
  const { navigate } = useAppNavigation();
  const signs = [
    hasPain && sharing("reportedPain"),
    overdueTaskCount > 0 && t("overdueTasks", { count: overdueTaskCount }),
    isQuiet && t("quiet"),
  ].filter(Boolean);
  const shared = client.shared.map((category) => sharing(category)).join(", ");
  return (
    <ListRow
      title={athlete.name}
      detail={signs.join("\n") || shared || sharing("seesNoCategory")}
      leading={<Avatar athlete={athlete} />}
      trailing={
        needsAttention(client) ? (
          <Icon icon={TriangleAlert} colour={hasPain ? "danger" : "orange"} />
        ) : undefined
      }
      onPress={() => navigate("Client", { linkId })}
    />
  );
}
