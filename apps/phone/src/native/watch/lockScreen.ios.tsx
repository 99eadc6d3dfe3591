import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from "@expo/ui/swift-ui/modifiers";
import { createLiveActivity, type LiveActivityLayout } from "expo-widgets";
import type { LockScreen, LockScreenFace } from "../../device/watch";
import type { Colours } from "../../ui/theme";
import { WIDGET_COLOURS } from "./colours";

type RecordingActivityProps = { face: LockScreenFace; colours: Colours };

/** Its source is run in the widget extension, where it can use nothing else of this file. */
function RecordingActivity({ face, colours }: RecordingActivityProps): LiveActivityLayout {
  "widget";
  const longestCountMs = 24 * 60 * 60 * 1000;
  const timerInterval =
    face.countsFromMs === null
      ? undefined
      : { lower: new Date(face.countsFromMs), upper: new Date(face.countsFromMs + longestCountMs) };

  const look = (size: number, colour: string) => [
    font({ size, weight: "semibold" }),
    monospacedDigit(),
    foregroundStyle(colour),
  ];
  // A running timer takes all the width that it is offered.
  const clock = (size: number) => (
    <Text
      timerInterval={timerInterval}
      countsDown={false}
      modifiers={look(size, colours.text).concat(
        multilineTextAlignment("trailing"),
        frame({ width: size * 4, alignment: "trailing" }),
      )}
    >
      {face.time}
    </Text>
  );
  const distance = (size: number) => (
    <Text modifiers={look(size, colours.accent)}>{face.distance}</Text>
  );
  const figures = (
    <VStack alignment="leading" spacing={4}>
      <Text modifiers={look(14, colours.muted)}>{face.title}</Text>
      <HStack>
        {distance(32)}
        <Spacer />
        {clock(32)}
      </HStack>
      <HStack>
        <Text modifiers={look(17, colours.text)}>{face.tempo}</Text>
        <Spacer />
        <Text modifiers={look(17, colours.text)}>{face.cells}</Text>
      </HStack>
    </VStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colours.card)]}>
        {figures}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="trailing">
        {distance(20)}
        {clock(20)}
      </VStack>
    ),
    compactLeading: distance(14),
    compactTrailing: clock(14),
    minimal: <Image systemName="figure.run" color={colours.accent} />,
    expandedBottom: figures,
  };
}

const liveActivity = createLiveActivity("Recording", RecordingActivity);

export const lockScreen: LockScreen = {
  async show(face) {
    const props = { face, colours: WIDGET_COLOURS };
    // The system is asked each time, so that one from before a relaunch is found too.
    const [showing] = liveActivity.getInstances();
    if (showing) await showing.update(props);
    else liveActivity.start(props, face.url);
  },

  async hide() {
    await Promise.all(liveActivity.getInstances().map((showing) => showing.end("immediate")));
  },
};
