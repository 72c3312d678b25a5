import type { ReactElement } from "react";

import { useDrawer, useSwitches, type Switches } from "./switches";

type SwitchProps<Name extends keyof Switches> = {
  name: Name;
  positions: [value: Switches[Name], label: string][];
};

export function Controls(): ReactElement {
  const open = useDrawer(drawer => drawer.open);

  return (
    <aside className="preview-drawer">
      {open && (
        <div className="preview-switches">
          <Switch
            name="signal"
            positions={[
              ["on", "Online"],
              ["off", "No signal"],
            ]}
          />
          <Switch
            name="camera"
            positions={[
              ["granted", "Camera allowed"],
              ["denied", "Camera denied"],
              ["blocked", "Camera blocked in Settings"],
              ["broken", "Camera fails to start"],
            ]}
          />
          <Switch
            name="location"
            positions={[
              ["found", "Location found"],
              ["denied", "Location denied"],
              ["switched_off", "Location switched off"],
              ["approximate", "Approximate only"],
              ["no_fix", "No fix"],
            ]}
          />
        </div>
      )}
      <button
        className="preview-tab"
        aria-label="Preview controls"
        aria-expanded={open}
        onClick={() => useDrawer.setState({ open: !open })}
      />
    </aside>
  );
}

function Switch<Name extends keyof Switches>({ name, positions }: SwitchProps<Name>): ReactElement {
  const current = useSwitches(switches => switches[name]);

  return (
    <fieldset>
      <legend>{name}</legend>
      {positions.map(([value, label]) => (
        <label key={label}>
          <input
            type="radio"
            name={name}
            checked={value === current}
            onChange={() => useSwitches.setState({ [name]: value })}
          />
          {label}
        </label>
      ))}
    </fieldset>
  );
}
