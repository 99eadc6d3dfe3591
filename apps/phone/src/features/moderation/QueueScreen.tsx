import { REPORT_STATES, type Report, type ReportState } from "@stomp/contract/social/moderation";
import { useInfiniteQuery } from "@tanstack/react-query";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { useProfile } from "../account/profile";
import { useConfirmedChange, useSocialChange } from "../social/hooks";
import { ReportCard } from "./ReportCard";
import { moderationTexts } from "./texts";

export function QueueMenuRow() {
  return useProfile()?.roles.includes("organiser") && <QueueRow />;
}

function QueueRow() {
  const t = useTexts(moderationTexts);
  const navigation = useAppNavigation();
  const hasWork = Boolean(useReports("open").data?.pages[0]?.items.length);
  return (
    <ListRow
      icon={ShieldAlert}
      iconColour={hasWork ? "orange" : "muted"}
      title={t("queue")}
      detail={hasWork ? t("reportsWait") : undefined}
      onPress={() => navigation.navigate("ModerationQueue")}
    />
  );
}

export function QueueScreen() {
  const t = useTexts(moderationTexts);
  const [state, setState] = useState<ReportState>("open");
  const reports = useReports(state);
  const states = REPORT_STATES.map((value) => ({ value, label: t(value) }));
  return (
    <Screen title={t("queue")} layout="fixed">
      <PagedList
        look="cards"
        query={reports}
        header={<Segmented options={states} value={state} onChange={setState} />}
        keyOf={({ id }) => id}
        renderItem={(report) => (
          <ReportCard report={report}>
            <ReportActions report={report} />
          </ReportCard>
        )}
        empty={{ icon: ShieldCheck, title: t("noReports"), body: t("noReportsBody") }}
      />
    </Screen>
  );
}

function ReportActions({ report }: { report: Report }) {
  const t = useTexts(moderationTexts);
  const navigation = useAppNavigation();
  const { id, state, isAuthorSuspended } = report;
  const lift = useSocialChange(({ reports }) => reports.liftSuspension({ id }));
  const dismiss = useConfirmedChange(
    { title: t("dismissQuestion"), confirmLabel: t("dismiss") },
    ({ reports }) => reports.decide({ id, removesContent: false }),
  );
  if (state !== "open") {
    return (
      isAuthorSuspended && (
        <Button
          variant="secondary"
          label={t("lift")}
          isBusy={lift.isPending}
          onPress={lift.mutate}
        />
      )
    );
  }
  return (
    <Row gap={8}>
      <Button flex={1} variant="secondary" label={t("dismiss")} onPress={dismiss} />
      <Button
        flex={1}
        label={t("uphold")}
        onPress={() => navigation.navigate("DecideReport", { report })}
      />
    </Row>
  );
}

function useReports(state: ReportState) {
  return useInfiniteQuery(
    useApi().social.reports.list.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ state, cursor }),
    }),
  );
}
