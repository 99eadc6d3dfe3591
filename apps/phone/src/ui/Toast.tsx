import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useFailureText } from "../i18n/failureText";
import { Text } from "./Text";
import { SCREEN_PADDING, useTheme } from "./theme";

const SHOWN_FOR_MS = 4500;

const MessageContext = createContext<string | null>(null);
const ShowContext = createContext<(message: string) => void>(() => {});

/** Shows a passing message. A failed mutation shows its own without being asked. */
export function useToast(): (message: string) => void {
  return use(ShowContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const failureText = useFailureText();
  const [message, setMessage] = useState<string | null>(null);
  const showFailure = useEffectEvent((error: unknown) => setMessage(failureText(error)));

  useEffect(() => {
    return queryClient.getMutationCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "error") return;
      if (!event.mutation.meta?.showsOwnError) showFailure(event.action.error);
    });
  }, [queryClient]);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

/** Each screen draws the toast itself, because a native sheet covers everything outside it. */
export function ToastOutlet({ top }: { top: number }) {
  const { colours } = useTheme();
  const message = use(MessageContext);
  const isFocused = useIsFocused();
  if (message === null || !isFocused) return null;
  return (
    <View style={[styles.toast, { top, backgroundColor: colours.text }]}>
      <Text variant="strong" colour="background">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    padding: 16,
    borderRadius: 16,
    pointerEvents: "none",
  },
});
