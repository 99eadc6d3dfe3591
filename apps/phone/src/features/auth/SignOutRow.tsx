import { useMutation } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import { useAuth } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useConfirm } from "../../ui/feedback";
import { ListRow } from "../../ui/ListRow";
import { authTexts } from "./texts";

export function SignOutRow({ unsentCount }: { unsentCount: number }) {
  const t = useTexts(authTexts);
  const auth = useAuth();
  const confirm = useConfirm();
  const signOut = useMutation({
    async mutationFn() {
      const message = unsentCount > 0 ? t("unsentWarning", { count: unsentCount }) : undefined;
      if (
        await confirm({
          title: t("signOutQuestion"),
          message,
          confirmLabel: t("signOut"),
          isDestructive: true,
        })
      )
        await auth.signOut();
    },
  });
  return <ListRow icon={LogOut} title={t("signOut")} isDestructive onPress={signOut.mutate} />;
}
