import type { Group } from "@stomp/contract/social/groups";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Emblem } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { groupTexts } from "./texts";

export function GroupCard({ group }: { group: Group }) {
  const t = useTexts(groupTexts);
  const navigation = useAppNavigation();
  const { id, name, description, membership } = group;
  return (
    <Card onPress={() => navigation.navigate("Group", { id })}>
      <Row>
        <Emblem group={group} size={56} />
        <Column gap={0} fills>
          {membership === "invited" && (
            <Text variant="label" colour="accent">
              {t("youAreInvited")}
            </Text>
          )}
          <Text variant="heading">{name}</Text>
          <GroupFacts group={group} />
        </Column>
      </Row>
      {description ? (
        <Text colour="muted" numberOfLines={2}>
          {description}
        </Text>
      ) : null}
    </Card>
  );
}

/** "9 members · Open". */
export function GroupFacts({
  group: { memberCount, isOpen },
  isCentred,
}: {
  group: Group;
  isCentred?: boolean;
}) {
  const t = useTexts(groupTexts);
  return (
    <Text variant="caption" isCentred={isCentred}>
      {`${t("memberCount", { count: memberCount })} · ${t(isOpen ? "open" : "closed")}`}
    </Text>
  );
}
