import type { NamedGathering } from "@stomp/contract/live/schemas";
import { useMutation } from "@tanstack/react-query";
import Radio from "lucide-react-native/icons/radio";
import { useState } from "react";
import { useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ChoiceRow } from "../../ui/ChoiceRow";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useConsent } from "../account/profile";
import { AUDIENCE_ICONS } from "./audienceIcons";
import { liveSenderOf } from "./liveSender";
import { PrivacyNotes } from "./PrivacyNotes";
import { shareTexts } from "./shareTexts";
import { ShareUnderWay } from "./ShareUnderWay";
import { useGatherings, useOwnShare } from "./useOwnShare";

export function ShareLiveSheet() {
  const share = useOwnShare();
  return share ? <ShareUnderWay share={share} /> : <AudienceChoice />;
}

function AudienceChoice() {
  const t = useTexts(shareTexts);
  const navigation = useAppNavigation();
  const sender = liveSenderOf(useSession());
  const social = useConsent("social");
  const gatherings = useGatherings();
  const [chosen, setChosen] = useState<NamedGathering | null>(null);
  const start = useMutation({
    mutationFn: () => sender.start(chosen),
    onSuccess: () => navigation.goBack(),
  });

  const isDisabled = !gatherings.data || (!chosen && !social.isGiven);
  const footer = (
    <Button
      icon={Radio}
      label={t("start")}
      isBusy={start.isPending}
      isDisabled={isDisabled}
      onPress={start.mutate}
    />
  );
  const optIn = { label: t("optIn"), onPress: () => social.change(true) };
  return (
    <Screen title={t("title")} footer={footer}>
      <Text colour="muted">{t("intro")}</Text>
      {!social.isGiven && (
        <Banner title={t("socialIsOff")} body={t("socialIsOffBody")} action={optIn} />
      )}
      <Loaded query={gatherings}>
        {(items) => (
          <Card isFlush>
            {(social.isGiven ? [null, ...items] : items).map((gathering) => (
              <AudienceRow
                key={gathering?.id ?? "friends"}
                gathering={gathering}
                isChosen={gathering?.id === chosen?.id}
                onChoose={() => setChosen(gathering)}
              />
            ))}
          </Card>
        )}
      </Loaded>
      <PrivacyNotes />
    </Screen>
  );
}

type AudienceRowProps = { gathering: NamedGathering | null; isChosen: boolean; onChoose(): void };

function AudienceRow({ gathering, ...choice }: AudienceRowProps) {
  const t = useTexts(shareTexts);
  const kind = gathering?.kind ?? "friends";
  return (
    <ChoiceRow
      {...choice}
      icon={AUDIENCE_ICONS[kind]}
      title={gathering?.name ?? t("friends")}
      detail={choice.isChosen ? t(`${kind}Detail`) : undefined}
    />
  );
}
