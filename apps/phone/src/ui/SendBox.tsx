import { useMutation } from "@tanstack/react-query";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useState } from "react";
import { useDevice } from "../device/context";
import { commonTexts } from "../i18n/commonTexts";
import { useTexts } from "../i18n/wording";
import { IconButton } from "./Button";
import { useDiscardGuard } from "./feedback";
import { Column, Row } from "./layout";
import { Input } from "./TextField";

type Draft = { id: string; text: string };
type SendBoxProps = { label: string; maxLength: number; send(draft: Draft): Promise<unknown> };

/** A text box with a Send button. The text stays until the server has it. */
export function SendBox({ label, maxLength, send }: SendBoxProps) {
  const device = useDevice();
  // Each wording has its own id: a retry adds nothing, and an edited text is not taken for one.
  const draftOf = (text: string) => ({ id: device.newId(), text });
  const [draft, setDraft] = useState(() => draftOf(""));
  const sending = useMutation({
    mutationFn: (sent: Draft) => send(sent),
    onSuccess: (_, sent) => setDraft((latest) => (latest === sent ? draftOf("") : latest)),
  });

  return (
    <SendField
      label={label}
      maxLength={maxLength}
      value={draft.text}
      onChangeText={(text) => setDraft(draftOf(text))}
      canSend={!sending.isPending && draft.text.trim() !== ""}
      onSend={() => sending.mutate(draft)}
    />
  );
}

type SendFieldProps = {
  label: string;
  maxLength: number;
  value: string;
  onChangeText(text: string): void;
  canSend: boolean;
  onSend(): void;
};

/** The box and its button alone. It asks before the screen is left with unsent text. */
export function SendField({ canSend, onSend, ...input }: SendFieldProps) {
  const common = useTexts(commonTexts);
  useDiscardGuard(input.value.trim() !== "");
  return (
    <Row gap={8} align="flex-end">
      <Column fills>
        <Input
          {...input}
          placeholder={input.label}
          multiline
          style={{ minHeight: 48, maxHeight: 144 }}
        />
      </Column>
      <IconButton
        variant="primary"
        icon={SendHorizontal}
        label={common("send")}
        isDisabled={!canSend}
        onPress={onSend}
      />
    </Row>
  );
}
