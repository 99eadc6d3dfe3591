import type { Side } from "@stomp/contract/professionals/schemas";
import Unlink from "lucide-react-native/icons/unlink";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { useConfirm } from "../../ui/feedback";
import { ListRow } from "../../ui/ListRow";
import { useSendButton } from "./hooks";
import { linkTexts } from "./texts/links";

/** Asks first, and leaves the screen afterwards. */
export function EndLinkCard({ side, linkId }: { side: Side; linkId: string }) {
  const t = useTexts(linkTexts);
  const confirm = useConfirm();
  const end = useSendButton((api) => api[side].closeLink({ linkId }), useAppNavigation().goBack);

  async function ask(): Promise<void> {
    const question = {
      title: t("endTitle"),
      message: t("endBody"),
      confirmLabel: t("end"),
      isDestructive: true,
    };
    if (await confirm(question)) end.onPress();
  }

  return (
    <Card isFlush>
      <ListRow isDestructive icon={Unlink} title={t("end")} onPress={ask} />
    </Card>
  );
}
