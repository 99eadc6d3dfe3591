import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { createContext, use, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { commonTexts } from "../i18n/commonTexts";
import { useTexts } from "../i18n/wording";
import { IconButton } from "./Button";
import { Column, Row } from "./layout";
import { IsOverMapContext } from "./surface";
import { FittedText, Text } from "./Text";
import { SCREEN_PADDING, TOUCH_SIZE, useTheme } from "./theme";
import { ToastOutlet } from "./Toast";
import { useHeroScroll } from "./useHeroScroll";
import { useRefreshControl } from "./useRefreshControl";

const SCROLL_EVENT_INTERVAL_MS = 32;

/** Where the navigator shows a screen, which decides its way back and its insets. */
export type Placement = "tab" | "pushed" | "sheet" | "alone";
export const PlacementContext = createContext<Placement>("alone");

type ScreenProps = {
  title?: string;
  /** A quiet line above the title. */
  overline?: string;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
  /** A map or picture that reaches the top edge. The title shows once it has scrolled away. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. The primary action goes here. */
  footer?: ReactNode;
  /** "scroll" pads and scrolls the content; "fixed" is for a `List`; "bare" also has no title row. */
  layout?: "scroll" | "fixed" | "bare";
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
};

export function Screen({
  title,
  overline,
  actions,
  hero,
  footer,
  layout = "scroll",
  onRefresh,
  children,
}: ScreenProps) {
  const { colours } = useTheme();
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const heroScroll = useHeroScroll(insets.top + TOUCH_SIZE);
  const windowHeight = useSafeAreaFrame().height;
  const [height, setHeight] = useState(windowHeight);
  // A sheet starts below the window's top, which the keyboard's position is measured from.
  const sheetOffset = use(PlacementContext) === "sheet" ? windowHeight - height : 0;

  return (
    <View
      style={[styles.fill, { backgroundColor: colours.background }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={sheetOffset}
        style={styles.fill}
      >
        {!hero && layout !== "bare" && (
          <TitleRow title={title} overline={overline} actions={actions} />
        )}
        {layout === "scroll" ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.grow}
            onScroll={hero ? heroScroll.follow : undefined}
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          >
            {hero ? <View onLayout={heroScroll.measure}>{hero}</View> : null}
            <Column
              style={[
                styles.content,
                {
                  paddingTop: hero ? SCREEN_PADDING : 4,
                  paddingBottom: 32 + (footer ? 0 : insets.bottom),
                },
              ]}
            >
              {children}
            </Column>
          </ScrollView>
        ) : (
          <View style={styles.fill}>
            {hero}
            {children}
          </View>
        )}
        {hero ? (
          <HeroBar title={title} actions={actions} isPastHero={heroScroll.isPastHero} />
        ) : null}
        {footer ? (
          <Column
            gap={8}
            style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SCREEN_PADDING) }]}
          >
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
      <ToastOutlet top={insets.top} />
    </View>
  );
}

export function useScreenInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  const placement = use(PlacementContext);
  const isBelowStatusBar = placement === "sheet" && Platform.OS === "ios";
  return { top: (isBelowStatusBar ? 8 : top) + 8, bottom: placement === "tab" ? 0 : bottom };
}

function TitleRow({
  title = "",
  overline,
  actions,
}: Pick<ScreenProps, "title" | "overline" | "actions">) {
  // A second line would break a single word, such as a long handle.
  const maxLines = title.includes(" ") ? 2 : 1;
  return (
    <Row gap={8} style={[styles.titleRow, { paddingTop: useScreenInsets().top }]}>
      <BackButton />
      <Column gap={0} fills justify="center" style={{ minHeight: TOUCH_SIZE }}>
        {overline ? (
          <Text variant="caption" isConfined numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <FittedText variant="title" numberOfLines={maxLines}>
          {title}
        </FittedText>
      </Column>
      {actions}
    </Row>
  );
}

type HeroBarProps = Pick<ScreenProps, "title" | "actions"> & { isPastHero: boolean };

/** Floats over the hero, and gets a ground of its own before the content slides under it. */
function HeroBar({ title, actions, isPastHero }: HeroBarProps) {
  const { colours } = useTheme();
  const paddingTop = useScreenInsets().top;
  const ground = { backgroundColor: colours.background, borderColor: colours.line };
  return (
    <IsOverMapContext value={!isPastHero}>
      <Row
        gap={8}
        style={[styles.heroBar, { paddingTop }, isPastHero ? ground : styles.seeThrough]}
      >
        <BackButton isRaised />
        {isPastHero && (
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
        <Row gap={8} style={styles.atEnd}>
          {actions}
        </Row>
      </Row>
    </IsOverMapContext>
  );
}

export function BackButton({ isRaised }: { isRaised?: boolean }) {
  const common = useTexts(commonTexts);
  const navigation = useNavigation();
  const placement = use(PlacementContext);
  if (placement === "tab" || placement === "alone") return null;
  const [icon, label] =
    placement === "sheet" ? [X, common("close")] : [ChevronLeft, common("back")];
  return (
    <View style={!isRaised && styles.flatBack}>
      <IconButton
        icon={icon}
        label={label}
        variant={isRaised ? "secondary" : "plain"}
        onPress={navigation.goBack}
      />
    </View>
  );
}

/** Controls laid over the top of a map, clear of the status bar. */
export function FloatingBar({ children }: { children: ReactNode }) {
  return (
    <Row
      gap={8}
      align="flex-start"
      justify="space-between"
      style={[styles.floating, { top: useScreenInsets().top }]}
    >
      <IsOverMapContext value>{children}</IsOverMapContext>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  titleRow: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  flatBack: { marginLeft: -12, marginRight: -8 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
  heroBar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 8,
    borderBottomWidth: 1,
  },
  seeThrough: { borderColor: "transparent", pointerEvents: "box-none" },
  atEnd: { marginLeft: "auto" },
  floating: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    pointerEvents: "box-none",
  },
});
