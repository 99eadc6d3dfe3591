import type { Group } from "@stomp/contract/social/groups";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { useConfirmedChange } from "../social/hooks";
import { MenuButton, type MenuItem } from "../social/Menu";
import { useSafetyItems } from "../social/SafetyMenu";
import { groupTexts } from "./texts";

export function GroupMenu({ group }: { group: Group }) {
  return <MenuButton title={useTexts(groupTexts)("options")} items={useGroupItems(group)} />;
}

function useGroupItems(group: Group): MenuItem[] {
  const t = useTexts(groupTexts);
  const navigation = useAppNavigation();
  const { id, membership } = group;
  const safetyItems = useSafetyItems({ target: { kind: "group", id } });
  const leave = useConfirmedChange(
    {
      title: t("leaveQuestion"),
      message: membership === "owner" ? t("passesOn") : undefined,
      confirmLabel: t("leave"),
    },
    ({ groups }) => groups.leave({ id }),
    navigation.goBack,
  );
  const remove = useConfirmedChange(
    { title: t("deleteQuestion"), message: t("deleteMeaning"), confirmLabel: t("delete") },
    ({ groups }) => groups.delete({ id }),
    navigation.goBack,
  );

  const leaving = { title: t("leave"), icon: LogOut, onPress: leave };
  if (membership === "member") return [...safetyItems, leaving];
  if (membership !== "owner") return safetyItems;
  return [
    {
      title: t("editGroup"),
      icon: Pencil,
      onPress: () => navigation.navigate("EditGroup", { group }),
    },
    leaving,
    { title: t("delete"), icon: Trash, isDestructive: true, onPress: remove },
  ];
}
