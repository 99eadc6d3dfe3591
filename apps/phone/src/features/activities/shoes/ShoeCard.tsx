import { defaultShoePreference } from "@stomp/contract/activities/preferences";
import Footprints from "lucide-react-native/icons/footprints";
import { useLocalQuery, usePreference, useRecord } from "../../../data/hooks";
import { useFormat, useTexts } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { ProgressBar } from "../../../ui/figures";
import { IconDisc } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { Pill } from "../../../ui/Pill";
import { SyncBadge } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { readMetresByShoe } from "./mileage";
import { shoeTexts } from "./texts";

/** A pair with its mileage; nothing once it has been deleted. */
export function ShoeCard({ id }: { id: string }) {
  const t = useTexts(shoeTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const [defaultId] = usePreference(defaultShoePreference);
  const shoe = useRecord("shoe", id).data;
  const metresByShoe = useLocalQuery({
    key: ["metresByShoe"],
    topics: ["activity"],
    read: ({ db }) => readMetresByShoe(db),
  }).data;
  if (!shoe || !metresByShoe) return null;

  const { name, earlierM, replaceAtM, isRetired } = shoe.body;
  const distanceM = (earlierM ?? 0) + (metresByShoe[id] ?? 0);
  const isWornOut = distanceM >= replaceAtM && !isRetired;
  const mileage = t("mileage", {
    distance: format.roundDistance(distanceM),
    limit: format.roundDistance(replaceAtM),
  });
  return (
    <Card onPress={() => navigation.navigate("Shoe", { id })}>
      <Row>
        <IconDisc icon={Footprints} colour={isRetired ? "muted" : "accent"} />
        <Column gap={0} fills>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{mileage}</Text>
        </Column>
        {isRetired && <Pill isSmall label={t("retired")} />}
        {id === defaultId && <Pill isSmall label={t("default")} />}
        <SyncBadge state={shoe.syncState} />
      </Row>
      {!isRetired && (
        <ProgressBar
          fraction={distanceM / replaceAtM}
          label={name}
          colour={isWornOut ? "orange" : "accent"}
        />
      )}
      {isWornOut && (
        <Text variant="label" colour="orange">
          {t("wornOut")}
        </Text>
      )}
    </Card>
  );
}
