import { withPresence } from "@stomp/rules/lists";
import { Column, Row } from "./layout";
import { PhotoField } from "./PhotoField";
import { Field } from "./TextField";

type PhotosFieldProps = {
  label: string;
  maxCount: number;
  /** The photos' ids. */
  value: string[];
  onChange(ids: string[]): void;
};

export function PhotosField({ label, maxCount, value: ids, onChange }: PhotosFieldProps) {
  return (
    <Field label={label}>
      <Column>
        {ids.length > 0 && (
          <Row gap={8} justify="space-between" wraps>
            {ids.map((id) => (
              <Column key={id} style={{ width: "48%" }}>
                <PhotoField
                  aspectRatio={1}
                  value={id}
                  onChange={() => onChange(withPresence(ids, id, false))}
                />
              </Column>
            ))}
          </Row>
        )}
        {ids.length < maxCount && (
          <PhotoField value={null} onChange={(id) => id && onChange([...ids, id])} />
        )}
      </Column>
    </Field>
  );
}
