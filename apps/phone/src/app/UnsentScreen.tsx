import { useMutation } from "@tanstack/react-query";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import { takeServerVersion } from "../data/exchange";
import { useOutbox, useSession } from "../data/hooks";
import { OUTBOX, setRefusal, type OutboxItem } from "../data/outbox";
import { commonTexts } from "../i18n/commonTexts";
import { useFormat, useTexts } from "../i18n/wording";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useConfirm } from "../ui/feedback";
import { Column, Row } from "../ui/layout";
import { List } from "../ui/List";
import { Screen } from "../ui/Screen";
import { SyncBadge } from "../ui/states";
import { Text } from "../ui/Text";
import { appTexts } from "./texts";

const NAMED_KINDS = ["activity", "liveShareEnd", "media", "message", "preference"] as const;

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
  const t = useTexts(appTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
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
    <Card>
      <Row>
        <Column gap={0} fills>
          <Text variant="strong">
            {t(NAMED_KINDS.find((kind) => kind === item.kind) ?? "entry")}
          </Text>
          <Text variant="caption">{format.dateTime(item.editedAtMs)}</Text>
        </Column>
        <SyncBadge state={item.refusal === null ? "queued" : "refused"} />
      </Row>
      {item.refusal !== null && (
        <>
          <Text>{item.refusal}</Text>
          <Row>
            <Button flex={1} variant="danger" label={common("discard")} onPress={discard.mutate} />
            <Button
              flex={1}
              variant="secondary"
              label={common("tryAgain")}
              onPress={retry.mutate}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
