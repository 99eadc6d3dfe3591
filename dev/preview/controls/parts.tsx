import type { ReactNode } from "react";
import type { GpsReplay } from "../../device/gpsReplay";
import type { DeviceStandIns } from "../../device/standIns";
import type { StandInTools } from "../../device/standInTools";

export type ControlsProps = { device: DeviceStandIns; tools: StandInTools; replay: GpsReplay };

export function Panel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Toggle({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isOn} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

type ChoiceProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
};

export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(options[target.selectedIndex]!)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
