import { defineTexts } from "../i18n/texts";
import { useTexts } from "../i18n/wording";
import { Button } from "./Button";
import { Row } from "./layout";

const answerTexts = defineTexts("answers", {
  approve: { en: "Approve", pt: "Aprovar", es: "Aprobar" },
  decline: { en: "Decline", pt: "Recusar", es: "Rechazar" },
});

type Answer = { isBusy: boolean; onPress(): void };

/** The two answers to an application, a request or an invitation. */
export function AnswerButtons({ approve, decline }: { approve: Answer; decline: Answer }) {
  const t = useTexts(answerTexts);
  return (
    <Row align="stretch">
      <Button flex={2} variant="danger" label={t("decline")} {...decline} />
      <Button flex={3} label={t("approve")} {...approve} />
    </Row>
  );
}
