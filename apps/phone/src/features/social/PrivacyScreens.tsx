import type { OwnTag } from "@stomp/contract/social/partners";
import { useInfiniteQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import Tag from "lucide-react-native/icons/tag";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAthleteName } from "../../i18n/athleteName";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { useConsent } from "../account/profile";
import { sportTexts } from "../activities/sports";
import { AthleteRow } from "./AthleteRow";
import { useConfirmedChange, useSocialChange } from "./hooks";
import { partnerTexts } from "./partnerTexts";
import { safetyTexts } from "./safetyTexts";

export function SocialPrivacyCard() {
  const t = useTexts(safetyTexts);
  const partners = useTexts(partnerTexts);
  const navigation = useAppNavigation();
  const hasOptedIn = useConsent("social").isGiven;
  return (
    <Card isFlush>
      <ListRow
        icon={Ban}
        title={t("blockedAthletes")}
        onPress={() => navigation.navigate("BlockedAthletes")}
      />
      {hasOptedIn && (
        <ListRow
          icon={Tag}
          title={partners("ownTags")}
          onPress={() => navigation.navigate("OwnTags")}
        />
      )}
    </Card>
  );
}

export function BlockedAthletesScreen() {
  const t = useTexts(safetyTexts);
  const nameOf = useAthleteName();
  const blocks = useInfiniteQuery(
    useApi().social.blocks.list.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ cursor }) }),
  );
  const unblock = useSocialChange((social, id: string) => social.blocks.remove({ id }));
  return (
    <Screen title={t("blockedAthletes")} layout="fixed">
      <PagedList
        query={blocks}
        keyOf={({ id }) => id}
        renderItem={({ id, athlete }) => (
          <ListRow
            leading={<Avatar athlete={athlete} />}
            title={nameOf(athlete)}
            trailing={<Pill label={t("unblock")} onPress={() => unblock.mutate(id)} />}
          />
        )}
        empty={{ icon: Ban, title: t("noBlocks"), body: t("noBlocksBody") }}
      />
    </Screen>
  );
}

export function OwnTagsScreen() {
  const t = useTexts(partnerTexts);
  const tags = useInfiniteQuery(
    useApi().social.partners.listOwnTags.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  return (
    <Screen title={t("ownTags")} layout="fixed">
      <PagedList
        query={tags}
        keyOf={({ activityId }) => activityId}
        renderItem={(tag) => <OwnTagRow tag={tag} />}
        empty={{ icon: Tag, title: t("noTags"), body: t("noTagsBody") }}
      />
    </Screen>
  );
}

function OwnTagRow({ tag: { activityId, athlete, sport, day } }: { tag: OwnTag }) {
  const t = useTexts(partnerTexts);
  const common = useTexts(commonTexts);
  const sportName = useTexts(sportTexts);
  const format = useFormat();
  const remove = useConfirmedChange(
    { title: t("removeQuestion"), message: t("removeMeaning"), confirmLabel: common("remove") },
    ({ partners }) => partners.removeOwnTag({ id: activityId }),
  );
  return (
    <AthleteRow athlete={athlete} detail={`${sportName(sport)} · ${format.day(day)}`}>
      <Pill label={common("remove")} onPress={remove} />
    </AthleteRow>
  );
}
