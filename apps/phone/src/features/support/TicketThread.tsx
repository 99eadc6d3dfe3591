import type { Ticket } from "@stomp/contract/support/schemas";
import type { ReactNode } from "react";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/layout";
import { Photo } from "../../ui/Photo";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { LogsRow } from "./LogsRow";
import { supportTexts } from "./texts";

export function TicketThread({ ticket, askerName }: { ticket: Ticket; askerName: string }) {
  const t = useTexts(supportTexts);
  const navigation = useAppNavigation();
  const { photoId, logs, messages } = ticket;
  return (
    <>
      <MessageCard message={{ ...ticket, isFromSupport: false }} askerName={askerName}>
        {photoId && (
          <Touchable
            label={t("screenshot")}
            onPress={() => navigation.navigate("Photo", { id: photoId })}
          >
            <Photo id={photoId} style={{ height: 140 }} />
          </Touchable>
        )}
      </MessageCard>
      {logs && (
        <Card isFlush>
          <LogsRow logs={logs} />
        </Card>
      )}
      {messages.map((message) => (
        <MessageCard key={message.id} message={message} askerName={askerName} />
      ))}
    </>
  );
}

type MessageCardProps = {
  message: Ticket["messages"][number];
  askerName: string;
  children?: ReactNode;
};

function MessageCard({ message, askerName, children }: MessageCardProps) {
  const t = useTexts(supportTexts);
  const format = useFormat();
  return (
    <Card>
      <Row justify="space-between" wraps style={{ rowGap: 0 }}>
        <Text variant="label" colour={message.isFromSupport ? "accent" : "text"}>
          {message.isFromSupport ? t("team") : askerName}
        </Text>
        <Text variant="caption">{format.dateTime(message.createdAtMs)}</Text>
      </Row>
      <Text selectable>{message.text}</Text>
      {children}
    </Card>
  );
}
