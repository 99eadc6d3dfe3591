import type { Appearance } from "@stomp/contract/account/schemas";
import type { ReportTarget } from "@stomp/contract/social/moderation";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { useConfirm } from "../../ui/feedback";
import { useToast } from "../../ui/Toast";
import { useSocialChange } from "./hooks";
import { MenuSheet, type MenuItem } from "./Menu";
import { safetyTexts } from "./safetyTexts";

type Subject = { target: ReportTarget; author?: Appearance; onBlocked?(): void };

/** Report and Block. An anonymous author cannot be blocked, since who then vanished would name them. */
export function useSafetyItems({ target, author, onBlocked }: Subject): MenuItem[] {
  const t = useTexts(safetyTexts);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const block = useSocialChange(
    ({ blocks }, id: string) => blocks.add({ id }),
    () => {
      onBlocked?.();
      toast(t("blocked"));
    },
  );

  const report = {
    title: t("report"),
    icon: Flag,
    onPress: () => navigation.navigate("ReportAbuse", { target }),
  };
  if (author?.kind !== "named") return [report];

  const { id, name } = author;
  async function askToBlock(): Promise<void> {
    const question = {
      title: t("blockQuestion", { name }),
      message: t("blockMeaning"),
      confirmLabel: t("block"),
      isDestructive: true,
    };
    if (await confirm(question)) block.mutate(id);
  }
  return [
    report,
    {
      title: t("blockName", { name }),
      icon: Ban,
      isDestructive: true,
      onPress: () => void askToBlock(),
    },
  ];
}

export function SafetyMenu({ onClose, ...subject }: Subject & { onClose(): void }) {
  return (
    <MenuSheet
      title={useTexts(safetyTexts)("options")}
      items={useSafetyItems(subject)}
      onClose={onClose}
    />
  );
}
