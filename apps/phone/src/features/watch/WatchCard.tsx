import { useQuery } from "@tanstack/react-query";
import Watch from "lucide-react-native/icons/watch";
import { useStore } from "zustand";
import { useLocalQuery, useSession } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { IconDisc } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { watchTexts } from "./texts";
import { isWatchNewerOf } from "./watchVersion";
import { readLastDeliveryMs } from "./watchWorkouts";

const LOOK_AGAIN_MS = 3000;

export function WatchCard() {
  const t = useTexts(watchTexts);
  const format = useFormat();
  const session = useSession();
  const { watch } = session.device;
  const isWatchNewer = useStore(isWatchNewerOf(session));
  const pairing = useQuery({
    queryKey: ["watchPairing"],
    queryFn: () => watch.readPairing(),
    networkMode: "always",
    refetchInterval: LOOK_AGAIN_MS,
  });
  const { data: deliveredAtMs } = useLocalQuery({
    key: ["watchDelivery"],
    topics: ["activity"],
    read: readLastDeliveryMs,
  });
  const state = pairing.isError ? "unknown" : (pairing.data ?? "looking");

  return (
    <Card>
      <Row>
        <IconDisc icon={Watch} colour={state === "connected" ? "accent" : "muted"} />
        <Column gap={0} fills>
          <Text variant="strong">{watch.name}</Text>
          <Text variant="caption">{t(state)}</Text>
        </Column>
      </Row>
      {isWatchNewer && <Text colour="orange">{t("update")}</Text>}
      {deliveredAtMs ? (
        <Text variant="caption">{t("lastDelivery", { time: format.dateTime(deliveredAtMs) })}</Text>
      ) : null}
    </Card>
  );
}
