import type { AthleteProfile } from "@stomp/contract/social/athletes";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import Newspaper from "lucide-react-native/icons/newspaper";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useSession } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { Loaded, shownData } from "../../ui/states";
import { useConfirmedChange } from "../social/hooks";
import { MenuButton } from "../social/Menu";
import { ProfileCard } from "../social/ProfileCard";
import { useSafetyItems } from "../social/SafetyMenu";
import { safetyTexts } from "../social/safetyTexts";
import { SocialGate } from "../social/SocialGate";
import { socialTexts } from "../social/texts";
import { composerTexts } from "./composerTexts";
import { PostCard } from "./PostCard";
import { feedTexts } from "./texts";

export function AthleteScreen({ route, navigation }: ScreenProps<"Athlete">) {
  const { id } = route.params;
  const t = useTexts(feedTexts);
  const social = useTexts(socialTexts);
  const { queries, userId } = useSession();
  const query = useQuery(queries.social.athletes.get.queryOptions({ input: { id } }));
  const posts = useInfiniteQuery(
    queries.social.posts.listOfAthlete.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id, cursor }),
    }),
  );
  const shown = shownData(query);
  const isOwn = id === userId;
  const newPost = {
    label: useTexts(composerTexts)("newPost"),
    onPress: () => navigation.navigate("EditPost", {}),
  };
  return (
    <Screen
      title={social(isOwn ? "ownProfile" : "profile")}
      layout="fixed"
      actions={shown && !isOwn && <AthleteActions {...shown} />}
    >
      <SocialGate>
        <Loaded query={query}>
          {(profile) => (
            <PagedList
              look="cards"
              query={posts}
              onRefresh={() => Promise.all([query.refetch(), posts.refetch()])}
              header={<ProfileCard {...profile} />}
              keyOf={({ id }) => id}
              renderItem={(post) => <PostCard post={post} />}
              empty={
                profile.details
                  ? { icon: Newspaper, title: t("noPosts"), action: isOwn ? newPost : undefined }
                  : { icon: Lock, title: t("privateTitle"), body: t("privateBody") }
              }
            />
          )}
        </Loaded>
      </SocialGate>
    </Screen>
  );
}

function AthleteActions({ athlete, standing }: AthleteProfile) {
  const t = useTexts(feedTexts);
  const { id, name } = athlete;
  const safetyItems = useSafetyItems({
    target: { kind: "profile", id },
    author: athlete,
    onBlocked: useAppNavigation().goBack,
  });
  const removeFollower = useConfirmedChange(
    { title: t("removeFollowerQuestion", { name }), confirmLabel: t("removeFollower") },
    ({ athletes }) => athletes.removeFollower({ id }),
  );
  const removal = { title: t("removeFollower"), icon: UserMinus, onPress: removeFollower };
  return (
    <>
      <Slot name="athleteActions" athlete={athlete} />
      <MenuButton
        title={useTexts(safetyTexts)("options")}
        items={standing.followedBy === "approved" ? [removal, ...safetyItems] : safetyItems}
      />
    </>
  );
}
