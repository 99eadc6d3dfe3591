import { MAX_PLACE_QUERY_LENGTH, type Place } from "@stomp/contract/routes/places";
import type { Position } from "@stomp/rules/geo";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { SearchField } from "../../ui/TextField";
import { placeTexts } from "./texts";
import { useCanSearchPlaces, usePlaces } from "./usePlaces";

type PlaceSearchProps = {
  label?: string;
  /** Places close to this come first. */
  near?: Position;
  autoFocus?: boolean;
  onPick(place: Place): void;
};

/** A search field with its matches below. It shows nothing where the server has no geocoder. */
export function PlaceSearch({ label, near, autoFocus, onPick }: PlaceSearchProps) {
  const t = useTexts(placeTexts);
  const [typed, setTyped] = useState("");
  const places = usePlaces(typed, near);
  if (!useCanSearchPlaces()) return null;

  function pick(place: Place): void {
    Keyboard.dismiss();
    setTyped("");
    onPick(place);
  }

  return (
    <Column gap={8}>
      <SearchField
        label={label ?? t("search")}
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        autoFocus={autoFocus}
      />
      {places && (
        <Loaded query={places}>{(found) => <Matches places={found} onPick={pick} />}</Loaded>
      )}
    </Column>
  );
}

function Matches({ places, onPick }: { places: Place[]; onPick(place: Place): void }) {
  const t = useTexts(placeTexts);
  if (places.length === 0) return <Text variant="caption">{t("noMatch")}</Text>;
  return (
    <>
      <Card isFlush>
        {places.map((place, index) => (
          <ListRow
            key={index}
            icon={MapPin}
            title={place.name}
            detail={whereaboutsOf(place)}
            onPress={() => onPick(place)}
          />
        ))}
      </Card>
      <Text variant="tiny">{t("credit")}</Text>
    </>
  );
}

function whereaboutsOf({ name, street, city, state, country }: Place): string {
  const parts = [street, city, state, country].filter((part) => part && !name.startsWith(part));
  return [...new Set(parts)].join(", ");
}
