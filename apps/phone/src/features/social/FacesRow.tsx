import type { NamedAthlete } from "@stomp/contract/account/schemas";
import type { InfiniteData } from "@tanstack/react-query";
import { View } from "react-native";
import type { Page } from "../../data/paging";
import { Avatar } from "../../ui/Avatar";
import { Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { useTheme } from "../../ui/theme";

const FACE_COUNT = 3;
const FACE_SIZE = 28;
const OVERLAP = 8;

type FacesRowProps = {
  title: string;
  /** Undefined while they load. */
  athletes: InfiniteData<Page<NamedAthlete>> | undefined;
  onPress(): void;
};

/** A row of a flush card that leads to a list of athletes, and shows the first few. */
export function FacesRow({ athletes, ...row }: FacesRowProps) {
  const backgroundColor = useTheme().colours.card;
  const ring = { padding: 2, marginLeft: -OVERLAP, borderRadius: FACE_SIZE, backgroundColor };
  const faces = (
    <Row gap={0} style={{ paddingLeft: OVERLAP }}>
      {athletes?.pages[0]?.items.slice(0, FACE_COUNT).map((athlete) => (
        <View key={athlete.id} style={ring}>
          <Avatar athlete={athlete} size={FACE_SIZE} />
        </View>
      ))}
    </Row>
  );
  return <ListRow {...row} leading={faces} />;
}
