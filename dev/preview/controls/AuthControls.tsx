import { useState } from "react";
import { Choice, Panel, type ControlsProps } from "./parts";

export function AuthControls({ device: { providerAccount } }: ControlsProps) {
  const [subject, setSubject] = useState(providerAccount.subject);

  function choose(chosen: string): void {
    providerAccount.subject = chosen;
    setSubject(chosen);
  }

  return (
    <Panel title="Apple, Google and Facebook">
      <Choice
        label="Account"
        options={["first", "second", "third"]}
        value={subject}
        onChange={choose}
      />
    </Panel>
  );
}
