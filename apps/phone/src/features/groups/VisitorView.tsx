import type { Group } from "@stomp/contract/social/groups";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Trophy from "lucide-react-native/icons/trophy";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Emblem } from "../../ui/Avatar";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { FittedText, Text } from "../../ui/Text";
import { useSocialChange } from "../social/hooks";
import { GroupFacts } from "./GroupCard";
import { GroupMenu } from "./GroupMenu";
import { groupTexts } from "./texts";

/** A group as it looks from outside, with or without an invitation. */
export function VisitorView({ group }: { group: Group }) {
  const t = useTexts(groupTexts);
  const { name, description, membership } = group;
  const isRemoved = membership === "removed";
  return (
    <Screen
      title={t("group")}
      actions={<GroupMenu group={group} />}
      footer={!isRemoved && <JoinButtons group={group} />}
    >
      <Card style={{ paddingVertical: 24 }}>
        <Column align="center">
          {membership === "invited" && (
            <Pill isSmall isStrong icon={Mail} label={t("youAreInvited")} />
          )}
          <Emblem group={group} size={88} />
        </Column>
        <Column gap={0}>
          <FittedText variant="title" isCentred>
            {name}
          </FittedText>
          <GroupFacts group={group} isCentred />
        </Column>
        {description ? <Text isCentred>{description}</Text> : null}
      </Card>
      {isRemoved ? <Banner tone="warning" title={t("wereRemoved")} /> : <WhatMembersGet />}
    </Screen>
  );
}

function WhatMembersGet() {
  const t = useTexts(groupTexts);
  return (
    <Section title={t("forMembers")}>
      <Card isFlush>
        <ListRow
          icon={Trophy}
          iconColour="gold"
          title={t("leaderboard")}
          detail={t("leaderboardMeaning")}
        />
        <ListRow icon={MessageCircle} iconColour="blue" title={t("postsAndChat")} />
        <ListRow icon={CalendarDays} iconColour="orange" title={t("events")} />
      </Card>
    </Section>
  );
}

function JoinButtons({ group: { id, membership } }: { group: Group }) {
  const t = useTexts(groupTexts);
  const join = useSocialChange(({ groups }) => groups.join({ id }));
  const decline = useSocialChange(({ groups }) => groups.leave({ id }), useAppNavigation().goBack);
  return (
    <>
      <Button label={t("join")} isBusy={join.isPending} onPress={join.mutate} />
      {membership === "invited" && (
        <Button
          variant="plain"
          label={t("decline")}
          isBusy={decline.isPending}
          onPress={decline.mutate}
        />
      )}
    </>
  );
}
