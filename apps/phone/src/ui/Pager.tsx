import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { defineTexts } from "../i18n/texts";
import { useTexts } from "../i18n/wording";
import { IconButton } from "./Button";
import { Row } from "./layout";
import { Text } from "./Text";

const pagerTexts = defineTexts("pager", {
  earlier: { en: "Earlier", pt: "Anterior", es: "Anterior" },
  later: { en: "Later", pt: "Seguinte", es: "Siguiente" },
});

type PagerProps = { title: string; hasLater?: boolean; onStep(step: -1 | 1): void };

/** Names a day, week, month or year, between arrows to the one before and the one after. */
export function Pager({ title, hasLater = true, onStep }: PagerProps) {
  const t = useTexts(pagerTexts);
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t("earlier")}
        variant="plain"
        onPress={() => onStep(-1)}
      />
      <Text variant="heading" isCentred isConfined aria-live="polite">
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t("later")}
        variant="plain"
        isDisabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
