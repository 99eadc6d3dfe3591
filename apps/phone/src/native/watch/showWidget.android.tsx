import { updateAndroidWidget, VoltraAndroid } from "@use-voltra/android-client";
import type { WidgetFace, WidgetName, WidgetTimeline } from "../../device/watch";
import { CARD_RADIUS } from "../../ui/theme";
import { WIDGET_COLOURS as colours } from "./colours";

const { Box, Column, LinearProgressIndicator, Row, Text } = VoltraAndroid;
const NARROW = { width: 110, height: 110 };
const WIDE = { width: 250, height: 110 };

/** Android has no timeline: the widget keeps its dated face until the app runs again. */
export function showWidget(name: WidgetName, { now }: WidgetTimeline): Promise<void> {
  return updateAndroidWidget(name, [
    { size: NARROW, content: <HomeWidget {...now} grid={[]} /> },
    { size: WIDE, content: <HomeWidget {...now} /> },
  ]);
}

function HomeWidget({ url, title, figure, caption, footer, gauges, grid }: WidgetFace) {
  return (
    <Row deepLinkUrl={url} verticalAlignment="center-vertically" style={styles.card}>
      <Column style={{ flex: 1 }}>
        <Text maxLines={1} style={styles.note}>
          {title}
        </Text>
        <Row verticalAlignment="center-vertically">
          <Text style={styles.figure}>{figure}</Text>
          <Text maxLines={2} style={styles.label}>
            {caption}
          </Text>
        </Row>
        {gauges.map(({ label, fraction, colour }) => (
          <Column key={label} style={styles.gauge}>
            <Text maxLines={1} style={styles.label}>
              {label}
            </Text>
            <LinearProgressIndicator
              progress={fraction}
              color={colours[colour]}
              backgroundColor={colours.line}
              style={styles.bar}
            />
          </Column>
        ))}
        <Text maxLines={2} style={styles.note}>
          {footer}
        </Text>
      </Column>
      <CellGrid grid={grid} />
    </Row>
  );
}

function CellGrid({ grid }: Pick<WidgetFace, "grid">) {
  return (
    <Column>
      {grid.map((cells, row) => (
        <Row key={row}>
          {cells.map((colour, column) => (
            <Box key={column} style={{ width: 12, height: 12, backgroundColor: colours[colour] }} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = {
  card: {
    width: "100%",
    height: "100%",
    padding: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colours.card,
  },
  figure: { paddingRight: 4, fontSize: 30, fontWeight: "bold", color: colours.accent },
  label: { fontSize: 12, color: colours.text },
  note: { fontSize: 12, color: colours.muted },
  gauge: { width: "100%", paddingBottom: 4 },
  bar: { width: "100%", height: 4 },
} as const;
