import { useMutation } from "@tanstack/react-query";
import CreditCard from "lucide-react-native/icons/credit-card";
import EyeOff from "lucide-react-native/icons/eye-off";
import Package from "lucide-react-native/icons/package";
import Trash from "lucide-react-native/icons/trash";
import { useAuth, useSession } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useConfirm } from "../../ui/feedback";
import { IconDisc } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { ExportRow } from "./ExportRow";
import { privacyTexts } from "./texts";

const CONSEQUENCES = [
  { name: "erased", icon: Trash, colour: "danger" },
  { name: "kept", icon: EyeOff, colour: "muted" },
  { name: "orders", icon: Package, colour: "muted" },
  { name: "billing", icon: CreditCard, colour: "orange" },
] as const;

export function DeleteAccountScreen() {
  const t = useTexts(privacyTexts);
  const common = useTexts(commonTexts);
  const auth = useAuth();
  const { api } = useSession();
  const confirm = useConfirm();
  const deletion = useMutation({
    async mutationFn() {
      const question = {
        title: t("deleteQuestion"),
        message: t("noUndo"),
        confirmLabel: common("delete"),
        isDestructive: true,
      };
      if (!(await confirm(question))) return;
      await api.account.delete();
      await auth.signOut({ eraseData: true });
    },
  });

  return (
    <Screen
      title={t("deleteAccount")}
      footer={
        <Button
          variant="danger"
          label={t("deleteMine")}
          isBusy={deletion.isPending}
          onPress={deletion.mutate}
        />
      }
    >
      <Card isFlush>
        {CONSEQUENCES.map(({ name, ...look }) => (
          <ListRow
            key={name}
            leading={<IconDisc {...look} />}
            title={t(name)}
            detail={t(`${name}Detail`)}
          />
        ))}
      </Card>
      <Card isFlush>
        <ExportRow />
      </Card>
    </Screen>
  );
}
