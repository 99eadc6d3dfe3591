import { cycleTrackingPreference } from "@stomp/contract/health/preferences";
import type { EntryConsent } from "@stomp/contract/professionals/sharedData";
import type { EntryKind } from "@stomp/rules/professionals/sharing";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useState } from "react";
import { useApi, usePreference } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { PagedList } from "../../../ui/List";
import { SwitchRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { Segmented } from "../../../ui/Segmented";
import { Text } from "../../../ui/Text";
import { cycleTexts, moodTexts } from "../../health/journalTexts";
import { useEntryRow } from "../file/useEntryRow";
import { useSend } from "../hooks";
import { sharingTexts } from "../texts/sharing";

export function ShareEntriesScreen({ route }: ScreenProps<"ShareEntries">) {
  const { linkId } = route.params;
  const t = useTexts(sharingTexts);
  const rowOf = useEntryRow();
  const send = useSend();
  const [kind, setKind] = useState<EntryKind>("mood");
  const entries = useInfiniteQuery(
    useApi().professionals.client.listEntries.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ linkId, kind, cursor }),
    }),
  );
  const change = useMutation({
    mutationFn: (consent: EntryConsent) =>
      send((api) => api.client.shareEntry({ linkId, ...consent })),
  });
  return (
    <Screen title={t("entries")} layout="fixed">
      <PagedList
        query={entries}
        header={
          <>
            <KindTabs linkId={linkId} value={kind} onChange={setKind} />
            <Text variant="caption">{t("entriesRule")}</Text>
          </>
        }
        keyOf={({ version }) => String(version)}
        renderItem={({ entry, version, isShared }) => (
          <SwitchRow
            {...rowOf(entry)}
            isOn={isShared}
            onChange={(isShared) => change.mutate({ kind, version, isShared })}
          />
        )}
        empty={{ icon: HeartPulse, title: t("noEntries"), body: t("noEntriesBody") }}
      />
    </Screen>
  );
}

type KindTabsProps = { linkId: string; value: EntryKind; onChange(kind: EntryKind): void };

/** The cycle stays hidden while its tracking is off, unless there is a consent to withdraw. */
function KindTabs({ linkId, ...choice }: KindTabsProps) {
  const [tracksCycle] = usePreference(cycleTrackingPreference);
  const shared = useQuery(
    useApi().professionals.client.getShared.queryOptions({ input: { linkId } }),
  );
  const sharesCycle = shared.data?.entries.some(({ kind }) => kind === "cycleDay");
  const options = [
    { value: "mood", label: useTexts(moodTexts)("emotions") },
    { value: "cycleDay", label: useTexts(cycleTexts)("cycle") },
  ] as const;
  if (!tracksCycle && !sharesCycle && choice.value === "mood") return null;
  return <Segmented options={options} {...choice} />;
}
