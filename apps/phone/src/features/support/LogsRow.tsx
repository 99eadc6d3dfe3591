import type { Logs } from "@stomp/contract/support/schemas";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useState } from "react";
import { useFormat, useTexts } from "../../i18n/wording";
import { BottomSheet } from "../../ui/BottomSheet";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { SCREEN_PADDING } from "../../ui/theme";
import { supportTexts } from "./texts";

/** Opens all that the logs hold, for the athlete before sending and for support after. */
export function LogsRow({ logs }: { logs: Logs }) {
  const t = useTexts(supportTexts);
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={ScrollText} title={t("logs")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={t("logs")} onClose={() => setIsOpen(false)}>
          <Column gap={4} style={{ padding: SCREEN_PADDING, paddingTop: 0 }}>
            <Text variant="strong">{logs.build}</Text>
            <Text variant="caption">{t("unsent", { count: logs.unsentCount })}</Text>
            {logs.entries.map(({ atMs, event }, index) => (
              <Row key={index} align="baseline">
                <Text variant="caption" style={{ flexShrink: 0 }}>
                  {format.time(atMs)}
                </Text>
                <Text selectable>{event}</Text>
              </Row>
            ))}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
