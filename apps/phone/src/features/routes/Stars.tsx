import { MAX_STARS } from "@stomp/contract/routes/schemas";
import StarIcon from "lucide-react-native/icons/star";
import { useFormat, useTexts } from "../../i18n/wording";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { routeTexts } from "./texts";

const STAR_COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

export function AverageRating({ average }: { average: number }) {
  const t = useTexts(routeTexts);
  const rating = useFormat().number(average, 1);
  return (
    <Row gap={4} accessible aria-label={t("rated", { rating })}>
      <Star isFilled size={16} />
      <Text variant="numberSmall">{rating}</Text>
    </Row>
  );
}

export function StarPicker({ stars, onPick }: { stars: number; onPick(stars: number): void }) {
  const t = useTexts(routeTexts);
  return (
    <Row gap={4} role="radiogroup" justify="center">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          label={t("stars", { count })}
          aria-checked={count === stars}
          onPress={() => onPick(count)}
          style={{ alignItems: "center" }}
        >
          <Star isFilled={count <= stars} size={32} />
        </Touchable>
      ))}
    </Row>
  );
}

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  const { gold, muted } = useTheme().colours;
  return <StarIcon size={size} color={isFilled ? gold : muted} fill={isFilled ? gold : "none"} />;
}
