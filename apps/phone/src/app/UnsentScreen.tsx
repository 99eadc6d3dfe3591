import { useMutation } from "@tanstack/react-query";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import { takeServerVersion } from "../data/exchange";
import { useOutbox, useSession } from "../data/hooks";
import { OUTBOX, setRefusal, type OutboxItem } from "../data/outbox";
import { commonTexts } from "../i18n/commonTexts";
import { refusalText } from "../i18n/failureText";
import { useTexts, useWording } from "../i18n/wording";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useConfirm } from "../ui/feedback";
import { Column, Row } from "../ui/layout";
import { List } from "../ui/List";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { SyncBadge } from "../ui/states";
import { Text } from "../ui/Text";
import { appTexts } from "./texts";
import { unsentKindOf, unsentKindTexts } from "./unsentKinds";

export function UnsentScreen() {
  const t = useTexts(appTexts);
  return (
    <Screen title={t("unsent")} layout="fixed">
      <List
        look="cards"
        query={useOutbox()}
        onRefresh={useSession().sync.run}
        keyOf={({ sequence }) => String(sequence)}
        renderItem={(item) => <UnsentCard item={item} />}
        empty={{ icon: CloudCheck, title: t("allSent"), body: t("allSentBody") }}
      />
    </Screen>
  );
}

function UnsentCard({ item }: { item: OutboxItem }) {
  const kindName = useTexts(unsentKindTexts);
  const { language, format } = useWording();
  const { name, icon } = unsentKindOf(item.kind);
  return (
    <Card isFlush>
      <ListRow
        icon={icon}
        title={kindName(name)}
        detail={format.dateTime(item.editedAtMs)}
        trailing={<SyncBadge state={item.refusal === null ? "queued" : "refused"} />}
      />
      {item.refusal !== null && (
        <Column style={{ padding: 16, paddingTop: 0 }}>
          <Text>{refusalText({ code: item.refusalCode, reason: item.refusal }, language)}</Text>
          <RefusalChoices item={item} />
        </Column>
      )}
    </Card>
  );
}

function RefusalChoices({ item }: { item: OutboxItem }) {
  const t = useTexts(appTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const confirm = useConfirm();
  const retry = useMutation({
    mutationFn: () => session.write([OUTBOX, item.kind], (sql) => setRefusal(sql, item, null)),
  });
  const discard = useMutation({
    async mutationFn() {
      const question = {
        title: t("discardUnsent"),
        confirmLabel: common("discard"),
        isDestructive: true,
      };
      if (await confirm(question)) await takeServerVersion(session, item);
    },
  });

  return (
    <Row align="stretch">
      <Button flex={1} variant="danger" label={common("discard")} onPress={discard.mutate} />
      <Button flex={1} variant="secondary" label={common("tryAgain")} onPress={retry.mutate} />
    </Row>
  );
}
