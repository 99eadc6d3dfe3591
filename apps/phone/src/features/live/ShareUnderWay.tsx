import type { Watchers } from "@stomp/contract/live/schemas";
import { useMutation } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Radio from "lucide-react-native/icons/radio";
import { useStore } from "zustand";
import { useSession } from "../../data/hooks";
import { useAthleteName } from "../../i18n/athleteName";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { liveSenderOf, type OwnShare } from "./liveSender";
import { PrivacyNotes } from "./PrivacyNotes";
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
      <PrivacyNotes />
    </Screen>
  );
}

function WatcherList({ count, athletes }: Watchers) {
  const t = useTexts(shareTexts);
  const format = useFormat();
  const nameOf = useAthleteName();
  return (
    <>
      <Card style={{ backgroundColor: useTheme().colours.accent }}>
        <Row gap={16} accessible>
          <Icon icon={Radio} colour="onAccent" size={44} />
          <Text variant="numberHero" colour="onAccent">
            {format.number(count)}
          </Text>
          <Text variant="heading" colour="onAccent">
            {t("watching")}
          </Text>
        </Row>
      </Card>
      {athletes.length > 0 && (
        <Card isFlush>
          {athletes.map((athlete, index) => (
            <ListRow key={index} leading={<Avatar athlete={athlete} />} title={nameOf(athlete)} />
          ))}
        </Card>
      )}
      <Text variant="caption">{t("watchingBody")}</Text>
    </>
  );
}
