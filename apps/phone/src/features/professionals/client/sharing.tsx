import type { OwnLink } from "@stomp/contract/professionals/schemas";
import { withPresence } from "@stomp/rules/lists";
import { CATEGORIES, SHARED_DAYS, type Category } from "@stomp/rules/professionals/sharing";
import { useMutation } from "@tanstack/react-query";
import Eye from "lucide-react-native/icons/eye";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { Card, Section } from "../../../ui/Card";
import { ListRow, SwitchRow } from "../../../ui/ListRow";
import { Text } from "../../../ui/Text";
import { CATEGORY_ICONS } from "../file/categories";
import { useSend } from "../hooks";
import { sharingTexts } from "../texts/sharing";

type CategorySwitchesProps = {
  shared: Category[];
  onChange(category: Category, isShared: boolean): void;
};

function CategorySwitches({ shared, onChange }: CategorySwitchesProps) {
  const t = useTexts(sharingTexts);
  return (
    <Card isFlush>
      {CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          icon={CATEGORY_ICONS[category]}
          title={t(category)}
          detail={t(`${category}Detail`, SHARED_DAYS)}
          isOn={shared.includes(category)}
          onChange={(isShared) => onChange(category, isShared)}
        />
      ))}
    </Card>
  );
}

/** What to share, chosen before a link begins. */
export function FirstChoice({
  value,
  onChange,
}: {
  value: Category[];
  onChange(shared: Category[]): void;
}) {
  const t = useTexts(sharingTexts);
  return (
    <Section title={t("choose")}>
      <CategorySwitches
        shared={value}
        onChange={(category, isShared) => onChange(withPresence(value, category, isShared))}
      />
      <Text variant="caption">{t("always")}</Text>
    </Section>
  );
}

/** A switch moves only once the server has the change, so it always shows what can be seen. */
export function PresentSharing({ link: { id: linkId, shared } }: { link: OwnLink }) {
  const t = useTexts(sharingTexts);
  const { navigate } = useAppNavigation();
  const send = useSend();
  const change = useMutation({
    mutationFn: (consent: { category: Category; isShared: boolean }) =>
      send((api) => api.client.shareCategory({ linkId, ...consent })),
  });
  return (
    <Section title={t("whatTheySee")}>
      <CategorySwitches
        shared={shared}
        onChange={(category, isShared) => change.mutate({ category, isShared })}
      />
      <Card isFlush>
        <ListRow
          icon={HeartPulse}
          title={t("entries")}
          detail={t("entriesDetail")}
          onPress={() => navigate("ShareEntries", { linkId })}
        />
        <ListRow
          icon={Eye}
          title={t("preview")}
          detail={t("previewDetail")}
          onPress={() => navigate("SharedPreview", { linkId })}
        />
      </Card>
      <Text variant="caption">{t("always")}</Text>
    </Section>
  );
}
