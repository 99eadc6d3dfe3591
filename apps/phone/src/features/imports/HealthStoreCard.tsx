import { useMutation } from "@tanstack/react-query";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Route from "lucide-react-native/icons/route";
import { useStore } from "zustand";
import { useLocalQuery, useSession } from "../../data/hooks";
import type { Session } from "../../data/session";
import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { useConfirm } from "../../ui/feedback";
import { Text } from "../../ui/Text";
import { useConsent } from "../account/profile";
import { ConnectionCard } from "./ConnectionCard";
import { connectionTexts } from "./connectionTexts";
import { healthLink, lastHealthSync, maySyncHealth, type WorkoutCounts } from "./healthLink";
import {
  connectHealthStore,
  disconnectHealthStore,
  healthStatusOf,
  syncHealthStore,
} from "./healthSync";
import { listLockedRoutes, unlockRoutes } from "./healthWorkouts";

export function HealthStoreCard() {
  const t = useTexts(connectionTexts);
  const session = useSession();
  const confirm = useConfirm();
  const hasConsent = useConsent("healthSync").isGiven;
  const status = useStore(healthStatusOf(session));
  const link = useLocalQuery({
    key: [healthLink.name],
    topics: [healthLink.name, "profile", "activity"],
    read: readLink,
  }).data;
  const name = t(session.device.healthStore.kind);

  const connect = useMutation({ mutationFn: () => connectHealthStore(session) });
  const disconnect = useMutation({ mutationFn: () => disconnectHealthStore(session) });
  const unlock = useMutation({ mutationFn: () => unlockRoutes(session) });
  const accessProblem = connect.data !== "asked" && connect.data;
  const problem = link ? status === "failed" && status : accessProblem;

  async function askToConnect(): Promise<void> {
    const question = {
      title: t("consentTitle"),
      message: t("consentBody"),
      confirmLabel: t("allow"),
    };
    if (hasConsent || (await confirm(question))) connect.mutate();
  }

  return (
    <ConnectionCard
      name={name}
      icon={HeartPulse}
      promise={t("healthStore")}
      isConnected={Boolean(link)}
      isBusy={link ? status === "syncing" : connect.isPending}
      syncedAtMs={link?.lastSync?.atMs ?? null}
      onConnect={() => void askToConnect()}
      onDisconnect={disconnect.mutate}
      onSync={() => syncHealthStore(session)}
    >
      {problem ? (
        <Text variant="caption" colour="orange">
          {t(problem, { name })}
        </Text>
      ) : null}
      {link?.lastSync && <SyncResult {...link.lastSync} />}
      {link && link.lockedCount > 0 && (
        <Button
          variant="secondary"
          icon={Route}
          label={t("unlockRoutes", { count: link.lockedCount })}
          isBusy={unlock.isPending}
          onPress={unlock.mutate}
        />
      )}
    </ConnectionCard>
  );
}

function SyncResult({ importedCount, duplicateCount }: WorkoutCounts) {
  const t = useTexts(connectionTexts);
  const parts = [
    importedCount > 0 && t("imported", { count: importedCount }),
    duplicateCount > 0 && t("duplicates", { count: duplicateCount }),
  ];
  return <Text aria-live="polite">{parts.filter(Boolean).join(" · ") || t("nothingNew")}</Text>;
}

async function readLink(session: Session) {
  if (!(await maySyncHealth(session))) return null;
  return {
    lastSync: await lastHealthSync.read(session.db),
    lockedCount: (await listLockedRoutes(session)).length,
  };
}
