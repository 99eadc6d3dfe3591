import { useFocusEffect } from "@react-navigation/native";
import { namedAthleteOf } from "@stomp/contract/account/schemas";
import Search from "lucide-react-native/icons/search";
import { useCallback, useState, type ComponentType } from "react";
import { useSession } from "../data/hooks";
import { useProfile } from "../features/account/profile";
import { EventList } from "../features/events/EventList";
import { eventTexts } from "../features/events/texts";
import { Feed } from "../features/feed/Feed";
import { feedTexts } from "../features/feed/texts";
import { OwnGroups } from "../features/groups/GroupLists";
import { groupTexts } from "../features/groups/texts";
import { SocialGate } from "../features/social/SocialGate";
import { socialTexts } from "../features/social/texts";
import type { Texts } from "../i18n/texts";
import { useTexts, useWording } from "../i18n/wording";
import { useAppNavigation } from "../navigation/navigation";
import { Slot } from "../navigation/slots";
import { Avatar } from "../ui/Avatar";
import { IconButton } from "../ui/Button";
import { Column } from "../ui/layout";
import { Screen } from "../ui/Screen";
import { Segmented } from "../ui/Segmented";
import { SCREEN_PADDING } from "../ui/theme";
import { Touchable } from "../ui/Touchable";
import { appTexts } from "./texts";

const SECTIONS: { texts: Texts<"title">; Content: ComponentType }[] = [
  { texts: feedTexts, Content: Feed },
  { texts: groupTexts, Content: OwnGroups },
  { texts: eventTexts, Content: EventList },
];

export function SocialScreen() {
  return (
    <Screen title={useTexts(appTexts)("Social")} layout="fixed" actions={<SocialActions />}>
      <SocialGate>
        <Sections />
      </SocialGate>
    </Screen>
  );
}

function Sections() {
  const { language } = useWording();
  const { queryClient, queries } = useSession();
  const [section, setSection] = useState(SECTIONS[0]!);
  // A tab stays mounted, so it would never show what has arrived meanwhile.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries(
        { queryKey: queries.social.key({ type: "infinite" }) },
        { cancelRefetch: false },
      );
    }, [queryClient, queries]),
  );
  return (
    <>
      <Column style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}>
        <Segmented
          options={SECTIONS.map((value) => ({ value, label: value.texts[language]("title") }))}
          value={section}
          onChange={setSection}
        />
      </Column>
      <section.Content />
    </>
  );
}

function SocialActions() {
  const t = useTexts(socialTexts);
  const navigation = useAppNavigation();
  const profile = useProfile();
  if (!profile?.consents.social) return null;
  return (
    <>
      <IconButton
        icon={Search}
        label={t("findAthletes")}
        onPress={() => navigation.navigate("FindAthletes")}
      />
      <Slot name="socialHeader" />
      {/* A suspended athlete's profile is hidden from them too. */}
      {!profile.suspensionReason && (
        <Touchable
          label={t("ownProfile")}
          onPress={() => navigation.navigate("Athlete", { id: profile.id })}
        >
          <Avatar athlete={namedAthleteOf(profile)} size={44} />
        </Touchable>
      )}
    </>
  );
}
