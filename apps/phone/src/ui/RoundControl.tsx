import type { ComponentProps } from "react";
import { IconButton } from "./Button";
import { Column } from "./layout";
import { Text } from "./Text";

/** A round button over its name, large enough to hit while running. */
export function RoundControl(props: ComponentProps<typeof IconButton>) {
  return (
    <Column gap={4} align="center" fills>
      <IconButton size={56} {...props} />
      <Text variant="tiny" isCentred isConfined numberOfLines={1} aria-hidden>
        {props.label}
      </Text>
    </Column>
  );
}
