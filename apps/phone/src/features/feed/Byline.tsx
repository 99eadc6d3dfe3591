import type { Comment } from "@stomp/contract/social/posts";
import { DAY_MS, dayInZone, HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useDevice } from "../../device/context";
import { useAthleteName } from "../../i18n/athleteName";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useConfirmedChange } from "../social/hooks";
import { MenuButton } from "../social/Menu";
import { useSafetyItems } from "../social/SafetyMenu";
import { feedTexts } from "./texts";

const YEAR_SHOWN_AFTER_MS = 180 * DAY_MS;

type BylineProps = {
  kind: "post" | "comment";
  writing: Comment;
  /** Who it was written for. */
  audienceName?: string;
  onEdit(): void;
  /** After it was deleted or its author blocked. */
  onGone?(): void;
};

/** Who wrote a post or comment and when, with its menu. */
export function Byline({ audienceName, ...menu }: BylineProps) {
  const t = useTexts(feedTexts);
  const navigation = useAppNavigation();
  const { author, createdAtMs, isEdited } = menu.writing;
  const name = useAthleteName()(author);
  const facts = [useAge(createdAtMs), audienceName, isEdited && t("edited")];
  return (
    <Row gap={0} style={{ marginRight: -8 }}>
      <Touchable
        style={{ flex: 1 }}
        onPress={() => author.kind === "named" && navigation.navigate("Athlete", { id: author.id })}
      >
        <Row>
          <Avatar athlete={author} size={menu.kind === "post" ? 40 : 32} />
          <Column gap={0} fills>
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {facts.filter(Boolean).join(" · ")}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <WritingMenu {...menu} />
    </Row>
  );
}

function WritingMenu({
  kind,
  writing: { id, author, isMine, canDelete },
  onEdit,
  onGone,
}: BylineProps) {
  const t = useTexts(feedTexts);
  const common = useTexts(commonTexts);
  const safetyItems = useSafetyItems({ target: { kind, id }, author, onBlocked: onGone });
  const remove = useConfirmedChange(
    { title: t(`${kind}DeleteQuestion`), confirmLabel: common("delete") },
    ({ posts }) => (kind === "post" ? posts.delete({ id }) : posts.deleteComment({ id })),
    onGone,
  );
  const items = [
    ...(isMine ? [{ title: common("edit"), icon: Pencil, onPress: onEdit }] : safetyItems),
    ...(canDelete
      ? [{ title: common("delete"), icon: Trash, isDestructive: true, onPress: remove }]
      : []),
  ];
  return <MenuButton isPlain title={t(`${kind}Options`)} items={items} />;
}

function useAge(atMs: number): string {
  const t = useTexts(feedTexts);
  const format = useFormat();
  const ageMs = useDevice().clock.nowMs() - atMs;
  if (ageMs < MINUTE_MS) return t("justNow");
  if (ageMs < HOUR_MS) return t("minutesAgo", { minutes: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t("hoursAgo", { hours: Math.floor(ageMs / HOUR_MS) });
  return format.day(
    dayInZone(atMs, format.timeZone),
    ageMs < YEAR_SHOWN_AFTER_MS ? "short" : "withYear",
  );
}
