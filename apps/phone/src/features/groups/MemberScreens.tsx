import type { Group, Member } from "@stomp/contract/social/groups";
import type { NamedAthlete } from "@stomp/contract/account/schemas";
import { useInfiniteQuery } from "@tanstack/react-query";
import UserMinus from "lucide-react-native/icons/user-minus";
import UsersRound from "lucide-react-native/icons/users-round";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { IconButton } from "../../ui/Button";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { useToast } from "../../ui/Toast";
import { AthletePicker } from "../social/AthletePicker";
import { AthleteRow } from "../social/AthleteRow";
import { useConfirmedChange, useSocialChange } from "../social/hooks";
import { socialTexts } from "../social/texts";
import { groupTexts } from "./texts";

export function MembersScreen({ route }: ScreenProps<"GroupMembers">) {
  const { group } = route.params;
  const t = useTexts(groupTexts);
  const members = useInfiniteQuery(
    useApi().social.groups.listMembers.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id: group.id, cursor }),
    }),
  );
  return (
    <Screen title={t("members")} overline={group.name} layout="fixed">
      <PagedList
        query={members}
        keyOf={({ id }) => id}
        renderItem={(member) => <MemberRow group={group} member={member} />}
        empty={{ icon: UsersRound, title: useTexts(socialTexts)("nobodyYet") }}
      />
    </Screen>
  );
}

function MemberRow({ group, member }: { group: Group; member: Member }) {
  const t = useTexts(groupTexts);
  const common = useTexts(commonTexts);
  const remove = useConfirmedChange(
    {
      title: t("removeQuestion", { name: member.name }),
      message: t("removeMeaning"),
      confirmLabel: common("remove"),
    },
    ({ groups }) => groups.removeMember({ id: group.id, athleteId: member.id }),
  );
  return (
    <AthleteRow athlete={member} detail={member.isOwner ? t("owner") : undefined}>
      {group.membership === "owner" && !member.isOwner && (
        <IconButton variant="plain" icon={UserMinus} label={common("remove")} onPress={remove} />
      )}
    </AthleteRow>
  );
}

export function InviteSheet({ route }: ScreenProps<"InviteToGroup">) {
  const t = useTexts(groupTexts);
  const toast = useToast();
  const invite = useSocialChange(
    ({ groups }, athlete: NamedAthlete) =>
      groups.invite({ id: route.params.id, athleteId: athlete.id }),
    ({ name }) => toast(t("wasInvited", { name })),
  );
  return (
    <Screen title={t("invite")} layout="fixed">
      <AthletePicker onPick={invite.mutate} />
    </Screen>
  );
}
