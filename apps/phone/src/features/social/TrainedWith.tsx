import type { NamedAthlete } from "@stomp/contract/account/schemas";
import { linesOf } from "@stomp/rules/recording/path";
import { samplesOf } from "@stomp/rules/social/together";
import { MINUTE_MS } from "@stomp/rules/time";
import { useQuery } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { useMemo } from "react";
import { useApi, useIsOnline, useSession } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import type { SlotProps } from "../../navigation/slots";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { useConsent } from "../account/profile";
import { AthleteRow } from "./AthleteRow";
import { usePeople, useSocialChange } from "./hooks";
import { partnerTexts } from "./partnerTexts";
import { SocialGate } from "./SocialGate";

export function TrainedWithCard({
  activity: { id: activityId },
  analysis,
}: SlotProps["activityCards"]) {
  const t = useTexts(partnerTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const tagged = useTagged(activityId);
  const samples = useMemo(() => samplesOf(linesOf(analysis?.path ?? [])), [analysis]);
  const suggestions = useQuery(
    useApi().social.partners.suggest.queryOptions({
      input: { samples },
      enabled: useConsent("social").isGiven && samples.length > 0,
      staleTime: MINUTE_MS,
    }),
  );
  const suggested = suggestions.data?.items ?? [];
  return (
    <Card isFlush>
      <ListRow
        icon={Users}
        title={t("trainedWith")}
        value={isOnline ? t("addFriends") : common("offlineTitle")}
        onPress={() => navigation.navigate("TagFriends", { activityId })}
      />
      {suggested.map((friend) => (
        <PartnerRow
          key={friend.id}
          activityId={activityId}
          friend={friend}
          isTagged={isAmong(tagged, friend)}
          detail={t("wasBesideYou")}
        />
      ))}
      {tagged
        .filter((friend) => !isAmong(suggested, friend))
        .map((friend) => (
          <PartnerRow key={friend.id} activityId={activityId} friend={friend} isTagged />
        ))}
    </Card>
  );
}

export function TagFriendsSheet({ route, navigation }: ScreenProps<"TagFriends">) {
  const common = useTexts(commonTexts);
  const hasOptedIn = useConsent("social").isGiven;
  return (
    <Screen
      title={useTexts(partnerTexts)("trainedWith")}
      layout="fixed"
      footer={hasOptedIn && <Button label={common("done")} onPress={navigation.goBack} />}
    >
      <SocialGate>
        <FriendsToTag activityId={route.params.activityId} />
      </SocialGate>
    </Screen>
  );
}

function FriendsToTag({ activityId }: { activityId: string }) {
  const t = useTexts(partnerTexts);
  const tagged = useTagged(activityId);
  return (
    <PagedList
      query={usePeople(useSession().userId, "friends")}
      keyOf={({ id }) => id}
      renderItem={(friend) => (
        <PartnerRow activityId={activityId} friend={friend} isTagged={isAmong(tagged, friend)} />
      )}
      empty={{ icon: Users, title: t("noFriends"), body: t("noFriendsBody") }}
    />
  );
}

type PartnerRowProps = {
  activityId: string;
  friend: NamedAthlete;
  isTagged: boolean;
  detail?: string;
};

function PartnerRow({ activityId, friend, isTagged, detail }: PartnerRowProps) {
  const t = useTexts(partnerTexts);
  const { mutate: toggle } = useSocialChange(({ partners }) =>
    partners[isTagged ? "untag" : "tag"]({ id: activityId, athleteId: friend.id }),
  );
  return (
    <AthleteRow athlete={friend} detail={detail} onPress={toggle}>
      <Pill
        isSelected={isTagged}
        icon={isTagged ? Check : Plus}
        label={t(isTagged ? "tagged" : "tag")}
        onPress={toggle}
      />
    </AthleteRow>
  );
}

function useTagged(id: string): NamedAthlete[] {
  const options = useApi().social.partners.list.queryOptions({
    input: { id },
    enabled: useConsent("social").isGiven,
  });
  return useQuery(options).data?.items ?? [];
}

function isAmong(athletes: NamedAthlete[], athlete: NamedAthlete): boolean {
  return athletes.some(({ id }) => id === athlete.id);
}
