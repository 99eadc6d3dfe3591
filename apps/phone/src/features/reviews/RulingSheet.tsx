import { statement } from "@stomp/contract/championships/reviews";
import { useApi } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { StatementSheet } from "./StatementSheet";
import { reviewTexts } from "./texts";

/** A decided case can no longer be read, so it leads back to the queue. */
export function RulingSheet({ route, navigation }: ScreenProps<"RuleOnCase">) {
  const t = useTexts(reviewTexts);
  const { decide } = useApi().championships.reviews;
  return (
    <StatementSheet
      title={t(route.params.decision === "valid" ? "markValid" : "reject")}
      label={t("noteToAthlete")}
      hint={t("noteHint")}
      schema={statement}
      onSend={(text) => decide.call({ ...route.params, text })}
      onSent={() => navigation.popTo("ReviewQueue", {}, { merge: true })}
    />
  );
}
