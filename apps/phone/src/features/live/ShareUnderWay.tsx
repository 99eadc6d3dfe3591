import type { Watchers } from "@stomp/contract/live/schemas";
import { useMutation } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useStore } from "zustand";
import { useSession } from "../../data/hooks";
import { useAthleteName } from "../../i18n/athleteName";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { BigFigure } from "../../ui/figures";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { liveSenderOf, type OwnShare } from "./liveSender";
import { shareTexts } from "./shareTexts";
import { useWatchers } from "./useOwnShare";

export function ShareUnderWay({ share }: { share: OwnShare }) {
  const t = useTexts(shareTexts);
  const navigation = useAppNavigation();
  const sender = liveSenderOf(useSession());
  const isInterrupted = useStore(sender.state, (state) => state.isInterrupted);
  const stop = useMutation({
    mutationFn: () => sender.stop(),
    onMutate: () => navigation.goBack(),
  });
  return (
    <Screen
      overline={share.gathering?.name ?? t("friends")}
      title={t("sharing")}
      footer={<Button variant="danger" label={t("stop")} onPress={stop.mutate} />}
    >
      {isInterrupted && (
        <Banner icon={CloudOff} title={t("interrupted")} body={t("interruptedBody")} />
      )}
      <Loaded query={useWatchers(share)}>{(watchers) => <WatcherList {...watchers} />}</Loaded>
      <Banner tone="warning" title={t("newFinish")} body={t("newFinishBody")} />
    </Screen>
  );
}

function WatcherList({ count, athletes }: Watchers) {
  const t = useTexts(shareTexts);
  const format = useFormat();
  const nameOf = useAthleteName();
  return (
    <>
      <BigFigure value={format.number(count)} unit={t("watching")} />
      <Text colour="muted">{t(count === 0 ? "startIsHiddenBody" : "watchingBody")}</Text>
      <Card isFlush>
        {athletes.map((athlete, index) => (
          <ListRow key={index} leading={<Avatar athlete={athlete} />} title={nameOf(athlete)} />
        ))}
      </Card>
    </>
  );
}
