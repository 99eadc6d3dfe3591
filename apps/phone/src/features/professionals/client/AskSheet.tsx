import type { Category } from "@stomp/rules/professionals/sharing";
import { useState } from "react";
import { useTexts } from "../../../i18n/wording";
import { type ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Screen } from "../../../ui/Screen";
import { useSendButton } from "../hooks";
import { linkTexts } from "../texts/links";
import { FirstChoice } from "./sharing";

export function AskSheet({ route, navigation }: ScreenProps<"AskProfessional">) {
  const { professional } = route.params;
  const t = useTexts(linkTexts);
  const [shared, setShared] = useState<Category[]>([]);
  const ask = useSendButton(
    (api) => api.client.ask({ proId: professional.id, shared }),
    () => navigation.popTo("Professionals"),
  );
  return (
    <Screen
      overline={professional.name}
      title={t("request")}
      footer={<Button label={t("sendRequest")} {...ask} />}
    >
      <FirstChoice value={shared} onChange={setShared} />
    </Screen>
  );
}
