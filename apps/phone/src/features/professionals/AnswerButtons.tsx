import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/layout";
import type { SendButton } from "./hooks";
import { linkTexts } from "./texts/links";

export function AnswerButtons({ approve, decline }: Record<"approve" | "decline", SendButton>) {
  const t = useTexts(linkTexts);
  return (
    <Row align="stretch">
      <Button flex={2} variant="danger" label={t("decline")} {...decline} />
      <Button flex={3} label={t("approve")} {...approve} />
    </Row>
  );
}
