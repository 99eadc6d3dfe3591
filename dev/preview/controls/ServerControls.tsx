import { ROLES } from "@stomp/contract/account/schemas";
import { DAY_MS, HOUR_MS } from "@stomp/rules/time";
import { useEffect, useState } from "react";
import { Panel, type ControlsProps } from "./parts";

const POLL_MS = 1000;
const JUMPS = { "1 hour": HOUR_MS, "1 day": DAY_MS, "15 days": 15 * DAY_MS };

type Mail = { to: string; text: string };

export function ServerControls({ tools }: ControlsProps) {
  const [{ mails, nowMs }, setSeen] = useState({ mails: [] as Mail[], nowMs: tools.clock.nowMs() });
  useEffect(() => {
    async function poll(): Promise<void> {
      // Another preview may have moved the clock.
      await tools.moveClockTo(0);
      setSeen({ mails: await tools.control<Mail[]>("/mail"), nowMs: tools.clock.nowMs() });
    }
    const timer = setInterval(() => poll().catch(console.warn), POLL_MS);
    return () => clearInterval(timer);
  }, [tools]);

  async function jump(durationMs: number): Promise<void> {
    await tools.moveClockTo(tools.clock.nowMs() + durationMs);
    await tools.control("/jobs", {});
  }

  const [latest] = mails;
  return (
    <>
      <Panel title="Mailbox">
        <p>
          {latest
            ? `To ${latest.to}: ${latest.text.split("\n")[0]}`
            : "Sign in with any address. Its code arrives here."}
        </p>
        {latest &&
          ROLES.map((role) => (
            <button key={role} onClick={() => tools.control("/roles", { email: latest.to, role })}>
              Grant this address the {role} role
            </button>
          ))}
      </Panel>
      <Panel title="Clock">
        <p>{new Date(nowMs).toLocaleString()}</p>
        {Object.entries(JUMPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => jump(durationMs)}>
            Skip {label}
          </button>
        ))}
      </Panel>
    </>
  );
}
