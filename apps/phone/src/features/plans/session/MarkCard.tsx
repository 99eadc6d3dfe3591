import { MARK_STATUSES, type CalendarSession, type MarkStatus } from "@stomp/rules/plans/marks";
import { useMutation } from "@tanstack/react-query";
import Undo from "lucide-react-native/icons/undo-2";
import { useSession } from "../../../data/hooks";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts, useWording } from "../../../i18n/wording";
import { Card, Section } from "../../../ui/Card";
import { IconDisc } from "../../../ui/Icon";
import { Row } from "../../../ui/layout";
import { ListRow } from "../../../ui/ListRow";
import { Pill } from "../../../ui/Pill";
import { Text } from "../../../ui/Text";
import { markSession, undoMark, type ActivePlan } from "../activePlan";
import { SESSION_LOOKS, sessionChangeOf } from "./describe";
import { sessionTexts } from "./texts";

export function MarkCard({ plan, planned }: { plan: ActivePlan; planned: CalendarSession }) {
  const t = useTexts(sessionTexts);
  const common = useTexts(commonTexts);
  const wording = useWording();
  const session = useSession();
  const mark = useMutation({
    mutationFn: (status: MarkStatus) =>
      markSession(session, { planId: plan.id, sessionKey: planned.key, status }),
  });
  const undo = useMutation({ mutationFn: () => undoMark(session, planned.key) });

  if (planned.status !== "todo" && plan.markedKeys.includes(planned.key)) {
    return (
      <Card isFlush>
        <ListRow
          leading={<IconDisc {...SESSION_LOOKS[planned.status]} />}
          title={t(planned.status)}
          detail={sessionChangeOf(planned, wording)}
          trailing={<Pill icon={Undo} label={common("undo")} onPress={undo.mutate} />}
        />
      </Card>
    );
  }

  // A saved run has completed the session, but it may still have hurt.
  const choices = planned.run ? (["pain"] as const) : MARK_STATUSES;
  return (
    <Section title={t("howDidItGo")}>
      <Row gap={8} align="stretch">
        {choices.map((status) => (
          <Card
            key={status}
            onPress={() => mark.mutate(status)}
            style={{ flex: 1, alignItems: "center", gap: 4, padding: 12 }}
          >
            <IconDisc {...SESSION_LOOKS[status]} />
            <Text variant="label">{t(status)}</Text>
          </Card>
        ))}
      </Row>
    </Section>
  );
}
