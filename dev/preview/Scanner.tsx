import { useEffect, useState, type ReactElement } from "react";
import { create } from "zustand";

import type { ScannerProps } from "../../src/device/device";
import { setSerialFieldInert } from "./keep-focus";
import { fetchLabels, type LabelGroup } from "./labels";
import { useCameraFailure } from "./useCameraFailure";

// Outlives the view, which the app unmounts whenever another screen covers it.
const useNextLabel = create(() => 0);

export function Scanner({ torch, onBarcode, onFailure }: ScannerProps): ReactElement {
  const [groups, setGroups] = useState<LabelGroup[]>([]);
  const next = useNextLabel();
  const labels = groups.flatMap(group => group.labels);

  useCameraFailure(onFailure);

  useEffect(() => {
    fetchLabels().then(setGroups, (error: unknown) => console.warn("No labels to scan.", error));
  }, []);

  function scan(position: number): void {
    const label = labels[position];
    if (!label) return;

    useNextLabel.setState((position + 1) % labels.length);
    onBarcode({ text: label.text, mayMisread: false });
  }

  return (
    <div className="preview-camera" data-torch={torch}>
      <button disabled={labels.length === 0} onClick={() => scan(next)}>
        Scan next
      </button>
      <select
        aria-label="Scan a label"
        value=""
        onPointerDown={() => setSerialFieldInert(true)}
        onBlur={() => setSerialFieldInert(false)}
        onChange={event => {
          scan(Number(event.target.value));
          event.target.blur();
        }}
      >
        <option value="" disabled>
          Labels
        </option>
        {groups.map(group => (
          <optgroup key={group.title} label={group.title}>
            {group.labels.map(label => (
              <option key={label.text} value={labels.indexOf(label)}>
                {label.caption}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
    </div>
  );
}
