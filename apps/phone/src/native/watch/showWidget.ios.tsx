import { HStack, ProgressView, RoundedRectangle, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  tint,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { createWidget, type WidgetEnvironment } from "expo-widgets";
import type { WidgetFace, WidgetName, WidgetTimeline } from "../../device/watch";
import type { Colours } from "../../ui/theme";
import { WIDGET_COLOURS } from "./colours";

/** The system's placeholder has no props. */
type HomeWidgetProps = { face?: WidgetFace; colours?: Colours };

/** Its source is run in the widget extension, where it can use nothing else of this file. */
function HomeWidget({ face, colours }: HomeWidgetProps, { widgetFamily }: WidgetEnvironment) {
  "widget";
  if (!face || !colours)
    return <Text modifiers={[containerBackground("clear", "widget")]}>Stomp</Text>;

  const textLine = (text: string, size: number, colour: string) => (
    <Text
      modifiers={[
        font({ size, weight: "semibold" }),
        foregroundStyle(colour),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );
  const gauges = face.gauges.map(({ label, fraction, colour }) => (
    <VStack key={label} alignment="leading" spacing={2}>
      {textLine(label, 12, colours.text)}
      <ProgressView value={fraction} modifiers={[tint(colours[colour])]} />
    </VStack>
  ));
  const gridRows = face.grid.map((cells, row) => (
    <HStack key={row} spacing={1}>
      {cells.map((colour, column) => (
        <RoundedRectangle
          key={column}
          cornerRadius={2}
          modifiers={[frame({ width: 12, height: 12 }), foregroundStyle(colours[colour])]}
        />
      ))}
    </HStack>
  ));

  return (
    <HStack
      spacing={0}
      modifiers={[containerBackground(colours.card, "widget"), widgetURL(face.url)]}
    >
      <VStack alignment="leading" spacing={3}>
        {textLine(face.title, 12, colours.muted)}
        <HStack alignment="firstTextBaseline" spacing={4}>
          {textLine(face.figure, 30, colours.accent)}
          {textLine(face.caption, 13, colours.text)}
        </HStack>
        {gauges}
        <Spacer minLength={0} />
        {textLine(face.footer, 12, colours.muted)}
      </VStack>
      <Spacer minLength={0} />
      {widgetFamily === "systemMedium" && <VStack spacing={1}>{gridRows}</VStack>}
    </HStack>
  );
}

// The names are those in config/watch.ts.
const WIDGETS = {
  today: createWidget("TodayWidget", HomeWidget),
  territory: createWidget("TerritoryWidget", HomeWidget),
};

export async function showWidget(name: WidgetName, { now, later }: WidgetTimeline): Promise<void> {
  WIDGETS[name].updateTimeline(
    [{ fromMs: Date.now(), face: now }, ...later].map(({ fromMs, face }) => ({
      date: new Date(fromMs),
      props: { face, colours: WIDGET_COLOURS },
    })),
  );
}
