import type { Group, Member } from "@stomp/contract/social/groups";
import { useInfiniteQuery } from "@tanstack/react-query";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { AthleteRow } from "../social/AthleteRow";
import { FacesRow } from "../social/FacesRow";
import { useConfirmedChange } from "../social/hooks";
import { socialTexts } from "../social/texts";
import { groupTexts } from "./texts";

export function MembersScreen({ route }: ScreenProps<"GroupMembers">) {
  const { group } = route.params;
  const t = useTexts(groupTexts);
  const members = useMembers(group.id);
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
        <IconButton
          variant="plain"
          icon={UserMinus}
          label={t("removeName", { name: member.name })}
          onPress={remove}
        />
      )}
    </AthleteRow>
  );
}

/** Leads to the members and, for whoever may invite, to the invitations. */
export function MembersCard({ group }: { group: Group }) {
  const t = useTexts(groupTexts);
  const navigation = useAppNavigation();
  const { id, memberCount, isOpen, membership } = group;
  return (
    <Card isFlush>
      <Row gap={0} style={{ paddingRight: 8 }}>
        <Column fills>
          <FacesRow
            title={t("memberCount", { count: memberCount })}
            athletes={useMembers(id).data}
            onPress={() => navigation.navigate("GroupMembers", { group })}
          />
        </Column>
        {(isOpen || membership === "owner") && (
          <IconButton
            icon={UserPlus}
            label={t("invite")}
            onPress={() => navigation.navigate("InviteToGroup", { id })}
          />
        )}
      </Row>
    </Card>
  );
}

function useMembers(id: string) {
  return useInfiniteQuery(
    useApi().social.groups.listMembers.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id, cursor }),
    }),
  );
}
