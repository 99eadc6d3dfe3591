import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { useConfirm } from "../../ui/feedback";
import { IconDisc, type IconSource } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { connectionTexts } from "./connectionTexts";

type ConnectionCardProps = {
  name: string;
  icon: IconSource;
  /** What connecting brings. */
  promise: string;
  isConnected: boolean;
  isBusy: boolean;
  syncedAtMs: number | null;
  onConnect(): void;
  onDisconnect(): void;
  onSync?(): void;
  children?: ReactNode;
};

export function ConnectionCard({
  name,
  icon,
  promise,
  isConnected,
  isBusy,
  syncedAtMs,
  onConnect,
  onDisconnect,
  onSync,
  children,
}: ConnectionCardProps) {
  const t = useTexts(connectionTexts);
  const format = useFormat();
  const confirm = useConfirm();
  const status = syncedAtMs ? t("syncedAt", { time: format.dateTime(syncedAtMs) }) : t("connected");

  async function askToDisconnect(): Promise<void> {
    const question = {
      title: t("disconnectName", { name }),
      message: t("disconnectBody"),
      confirmLabel: t("disconnect"),
      isDestructive: true,
    };
    if (await confirm(question)) onDisconnect();
  }

  return (
    <Card>
      <Row>
        <IconDisc icon={icon} colour={isConnected ? "accent" : "muted"} />
        <Column gap={0} fills>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{isConnected ? status : promise}</Text>
        </Column>
        {isBusy && <ActivityIndicator aria-label={t("working")} />}
        {!isBusy && !isConnected && (
          <Pill label={t("connect")} spokenLabel={t("connectName", { name })} onPress={onConnect} />
        )}
      </Row>
      {children}
      {isConnected && (
        <Row gap={8} wraps>
          {onSync && (
            <Pill
              icon={RefreshCw}
              label={t("sync")}
              spokenLabel={`${t("sync")}: ${name}`}
              onPress={() => isBusy || onSync()}
            />
          )}
          <Pill
            label={t("disconnect")}
            spokenLabel={t("disconnectName", { name })}
            onPress={() => void askToDisconnect()}
          />
        </Row>
      )}
    </Card>
  );
}
