import type { TieRequest } from "@stomp/contract/social/athletes";
import Check from "lucide-react-native/icons/check";
import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { AthleteRow } from "./AthleteRow";
import { useRequests, useSocialChange } from "./hooks";
import { socialTexts } from "./texts";

const ANSWERS = {
  friendRequest: { accept: "befriend", decline: "unfriend" },
  followRequest: { accept: "approveFollower", decline: "removeFollower" },
} as const;

export function RequestsScreen() {
  const t = useTexts(socialTexts);
  return (
    <Screen title={t("requests")} layout="fixed">
      <PagedList
        query={useRequests()}
        keyOf={({ kind, athlete }) => kind + athlete.id}
        renderItem={(request) => <RequestRow {...request} />}
        empty={{ icon: UserPlus, title: t("noRequests"), body: t("noRequestsBody") }}
      />
    </Screen>
  );
}

export function RequestRow({ kind, athlete }: TieRequest) {
  const t = useTexts(socialTexts);
  const { mutate, isPending } = useSocialChange(({ athletes }, answer: "accept" | "decline") =>
    athletes[ANSWERS[kind][answer]]({ id: athlete.id }),
  );
  return (
    <AthleteRow athlete={athlete} detail={t(kind)}>
      <IconButton
        icon={X}
        label={t("decline")}
        isDisabled={isPending}
        onPress={() => mutate("decline")}
      />
      <IconButton
        icon={Check}
        label={t("accept")}
        variant="primary"
        isDisabled={isPending}
        onPress={() => mutate("accept")}
      />
    </AthleteRow>
  );
}

export function WaitingRequestsCard() {
  const t = useTexts(socialTexts);
  const navigation = useAppNavigation();
  const count = useRequests().data?.pages[0]?.items.length;
  if (!count) return null;
  return (
    <Card isFlush>
      <ListRow
        icon={UserPlus}
        iconColour="accent"
        title={t("waiting", { count })}
        onPress={() => navigation.navigate("FriendRequests")}
      />
    </Card>
  );
}
