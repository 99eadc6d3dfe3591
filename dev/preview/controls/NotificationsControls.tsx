import { useStore } from "zustand";
import { Choice, Panel, type ControlsProps } from "./parts";

const PERMISSIONS = ["undetermined", "granted", "denied"] as const;

export function NotificationsControls({ device: { notifier } }: ControlsProps) {
  const { permission, shown, badgeCount } = useStore(notifier.state);
  const reminders = notifier.listReminders();
  const [reminder] = reminders;
  return (
    <Panel title="Alerts">
      <Choice
        label="Alert permission"
        options={PERMISSIONS}
        value={permission}
        onChange={(permission) => notifier.state.setState({ permission })}
      />
      <p>
        Icon badge: {badgeCount}. Reminders set: {reminders.length}.
      </p>
      {shown.map((alert) => (
        <button key={alert.id} onClick={() => notifier.tap(alert)}>
          Tap alert: {alert.title}
        </button>
      ))}
      {reminder && (
        <button onClick={() => notifier.tap(reminder)}>Tap reminder: {reminder.title}</button>
      )}
    </Panel>
  );
}
