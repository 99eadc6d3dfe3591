import type { Appearance } from "@stomp/contract/account/schemas";
import type { ReactNode } from "react";
import { useAthleteName } from "../../i18n/athleteName";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";

type AthleteRowProps = {
  athlete: Appearance;
  /** In place of the handle. */
  detail?: string;
  /** Opens the profile unless given. */
  onPress?(): void;
  /** Controls at the row's end. */
  children?: ReactNode;
};

export function AthleteRow({ athlete, detail, onPress, children }: AthleteRowProps) {
  const navigation = useAppNavigation();
  const name = useAthleteName()(athlete);
  const named = athlete.kind === "named" ? athlete : undefined;
  const handle = named && `@${named.handle}`;
  return (
    <Row gap={0} style={children ? { paddingRight: 12 } : null}>
      <Column fills>
        <ListRow
          leading={<Avatar athlete={athlete} />}
          title={name}
          detail={detail ?? (handle === name ? undefined : handle)}
          trailing={children ? false : undefined}
          onPress={onPress ?? (named && (() => navigation.push("Athlete", { id: named.id })))}
        />
      </Column>
      <Row gap={8}>{children}</Row>
    </Row>
  );
}
