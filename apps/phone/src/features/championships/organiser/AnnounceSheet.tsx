import { announcement } from "@stomp/contract/championships/schemas";
import { useApi } from "../../../data/hooks";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { StatementSheet } from "../../reviews/StatementSheet";
import { organiserTexts } from "./texts";

export function AnnounceSheet({ route }: ScreenProps<"Announce">) {
  const t = useTexts(organiserTexts);
  const { announce } = useApi().championships.organiser;
  return (
    <StatementSheet
      title={t("announce")}
      label={t("message")}
      hint={t("messageHint")}
      schema={announcement}
      onSend={(text) => announce.call({ ...route.params, text })}
    />
  );
}
