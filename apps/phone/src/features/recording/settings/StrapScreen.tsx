import { useMutation } from "@tanstack/react-query";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useSession } from "../../../data/hooks";
import { useDevice } from "../../../device/context";
import type { Strap } from "../../../device/recording";
import { commonTexts } from "../../../i18n/commonTexts";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { Card, Section } from "../../../ui/Card";
import { Stat } from "../../../ui/figures";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { EmptyState, LoadingState } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { useNowMs } from "../../../ui/useNow";
import { strapLinkOf } from "../strapLink";
import { runSettingsTexts } from "./texts";

export function StrapScreen() {
  const link = strapLinkOf(useSession());
  const { strap } = useStore(link.state);
  const pair = useMutation({ mutationFn: (chosen: Strap | null) => link.pair(chosen) });
  return strap ? (
    <PairedStrap strap={strap} onForget={() => pair.mutate(null)} />
  ) : (
    <StrapSearch onChoose={pair.mutate} />
  );
}

function PairedStrap({ strap, onForget }: { strap: Strap; onForget(): void }) {
  const t = useTexts(runSettingsTexts);
  const format = useFormat();
  const link = strapLinkOf(useSession());
  const bpm = link.heartRateAt(useNowMs(1000));
  useEffect(() => link.keepConnected(), [link]);
  return (
    <Screen
      title={t("strap")}
      footer={<Button variant="danger" label={t("forget")} onPress={onForget} />}
    >
      <Card>
        <Text variant="heading" isCentred>
          {strap.name ?? t("strap")}
        </Text>
        <Stat
          isCentred
          variant="numberGiant"
          value={bpm ? format.number(bpm) : "–"}
          label={t(bpm ? "beatsAMinute" : "connecting")}
        />
      </Card>
      <Text variant="caption" isCentred>
        {t("pairedHint")}
      </Text>
    </Screen>
  );
}

function StrapSearch({ onChoose }: { onChoose(strap: Strap): void }) {
  const t = useTexts(runSettingsTexts);
  const common = useTexts(commonTexts);
  const { straps, openSystemSettings } = useDevice();
  const { data: access, mutate: ask } = useMutation({ mutationFn: () => straps.requestAccess() });
  const isSearching = access === "granted";
  const openSettings = { label: common("openSettings"), onPress: () => void openSystemSettings() };
  return (
    <Screen
      title={t("strap")}
      footer={!isSearching && <Button icon={Bluetooth} label={t("search")} onPress={ask} />}
    >
      {access === "off" && <Banner tone="warning" title={t("bluetoothOff")} />}
      {access === "denied" && (
        <Banner tone="warning" title={t("bluetoothDenied")} action={openSettings} />
      )}
      {isSearching ? (
        <NearbyStraps onChoose={onChoose} />
      ) : (
        <EmptyState icon={HeartPulse} title={t("pairTitle")} body={t("pairBody")} />
      )}
    </Screen>
  );
}

function NearbyStraps({ onChoose }: { onChoose(strap: Strap): void }) {
  const t = useTexts(runSettingsTexts);
  const { straps } = useDevice();
  const [found, setFound] = useState<Record<string, Strap>>({});
  useEffect(
    () => straps.scan((strap) => setFound((earlier) => ({ ...earlier, [strap.id]: strap }))),
    [straps],
  );
  const nearby = Object.values(found);
  return (
    <Section title={t("searching")}>
      <Card isFlush>
        {nearby.length === 0 && <LoadingState />}
        {nearby.map((strap) => (
          <ListRow
            key={strap.id}
            icon={HeartPulse}
            title={strap.name ?? t("strap")}
            onPress={() => onChoose(strap)}
          />
        ))}
      </Card>
      <Text variant="caption">{t("pairBody")}</Text>
    </Section>
  );
}
