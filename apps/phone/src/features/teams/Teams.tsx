import { useIsFocused } from "@react-navigation/native";
import type { Team } from "@stomp/contract/championships/teams";
import { useMutation, useQuery } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import Trophy from "lucide-react-native/icons/trophy";
import UserMinus from "lucide-react-native/icons/user-minus";
import Users from "lucide-react-native/icons/users";
import { useApi } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useDevice } from "../../device/context";
import { useAthleteName } from "../../i18n/athleteName";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar, Emblem } from "../../ui/Avatar";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useConfirm } from "../../ui/feedback";
import { Column, Row } from "../../ui/layout";
import { List } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { FittedText, Text } from "../../ui/Text";
import { teamTexts } from "./texts";

/** The Compete tab's section: the athlete's team, or the ways to get one. */
export function Teams() {
  const t = useTexts(teamTexts);
  const { navigate } = useAppNavigation();
  const { data, error, isPaused, refetch } = useQuery(
    useApi().championships.teams.getOwn.queryOptions({ enabled: useIsFocused() }),
  );
  const team = data?.team;
  const isCaptain = team?.members[0]?.isMe ?? false;
  const footer = data && (
    <Column style={{ paddingTop: 12 }}>
      {team ? (
        <LeaveButton />
      ) : (
        <Button
          variant="secondary"
          label={t("joinWithCode")}
          onPress={() => navigate("JoinTeam")}
        />
      )}
    </Column>
  );
  return (
    <List
      query={{ data: data && (team?.members ?? []), error, isPaused, refetch }}
      header={team && <TeamHeader team={team} />}
      footer={footer}
      keyOf={({ id }) => id}
      renderItem={(member, index) => (
        <MemberRow
          member={member}
          role={index === 0 ? t("captain") : undefined}
          canRemove={isCaptain && !member.isMe}
        />
      )}
      empty={{
        icon: Users,
        title: t("none"),
        body: t("noneBody"),
        action: { label: t("create"), onPress: () => navigate("CreateTeam") },
      }}
    />
  );
}

export function TeamScreen() {
  return (
    <Screen title={useTexts(teamTexts)("ownTeam")} layout="fixed">
      <Teams />
    </Screen>
  );
}

function TeamHeader({
  team: { id: teamId, name, inviteCode, members, championships },
}: {
  team: Team;
}) {
  const t = useTexts(teamTexts);
  const { navigate } = useAppNavigation();
  const { shareSheet } = useDevice();
  const invite = useMutation({
    mutationFn: () => shareSheet.shareText(t("invitation", { name, code: inviteCode })),
  });
  return (
    <>
      <Card>
        <Row>
          <Emblem group={{ id: teamId, name }} size={56} />
          <Column gap={0} fills>
            <FittedText variant="title">{name}</FittedText>
            <Text variant="caption" selectable>{`${t("code")} ${inviteCode}`}</Text>
          </Column>
        </Row>
        <Button icon={Share} label={t("invite")} onPress={() => invite.mutate()} />
      </Card>
      <Card isFlush>
        {championships.map(({ id, name }) => (
          <ListRow
            key={id}
            icon={Trophy}
            iconColour="gold"
            title={name}
            detail={t("seeParts")}
            onPress={() => navigate("TeamResult", { id, teamId })}
          />
        ))}
        {championships.length === 0 && (
          <ListRow
            icon={Trophy}
            iconColour="gold"
            title={t("findChampionship")}
            onPress={() => navigate("ChampionshipsOfKind", { kind: "team" })}
          />
        )}
      </Card>
      <Text variant="heading">{t("members", { count: members.length })}</Text>
    </>
  );
}

type MemberRowProps = { member: Team["members"][number]; role?: string; canRemove: boolean };

function MemberRow({ member: { id, athlete, isMe }, role, canRemove }: MemberRowProps) {
  const t = useTexts(teamTexts);
  const common = useTexts(commonTexts);
  const confirm = useConfirm();
  const name = useAthleteName()(athlete);
  const remove = useMutation(
    useApi().championships.teams.removeMember.mutationOptions({
      onSettled: useRefresh("championships"),
    }),
  );

  async function ask(): Promise<void> {
    const question = {
      title: t("remove", { name }),
      message: t("removeEffect"),
      confirmLabel: common("remove"),
      isDestructive: true,
    };
    if (await confirm(question)) remove.mutate({ id });
  }
  return (
    <ListRow
      leading={<Avatar athlete={athlete} />}
      title={isMe ? common("you") : name}
      detail={role}
      trailing={
        canRemove && (
          <IconButton
            variant="plain"
            icon={UserMinus}
            label={t("remove", { name })}
            onPress={() => void ask()}
          />
        )
      }
    />
  );
}

function LeaveButton() {
  const t = useTexts(teamTexts);
  const confirm = useConfirm();
  const leave = useMutation(
    useApi().championships.teams.leave.mutationOptions({ onSettled: useRefresh("championships") }),
  );

  async function ask(): Promise<void> {
    const question = {
      title: t("leave"),
      message: t("leaveEffect"),
      confirmLabel: t("leave"),
      isDestructive: true,
    };
    if (await confirm(question)) leave.mutate(undefined);
  }
  return (
    <Button
      variant="danger"
      label={t("leave")}
      isBusy={leave.isPending}
      onPress={() => void ask()}
    />
  );
}
