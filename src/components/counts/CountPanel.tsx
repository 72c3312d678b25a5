import { formatCount, type Serial } from "@baton/domain";
import type { ReactNode } from "react";
import type { SerialGroup } from "../headsets/SerialsStep";
import { Panel } from "../ui/Panel";

type Props = {
  caption: string;
  lists: Record<"found" | "notFound" | "extra" | "inParcels", Serial[]>;
  onOpen: (group: SerialGroup) => void;
};

export function CountPanel({ caption, lists, onOpen }: Props): ReactNode {
  const { found, notFound, extra, inParcels } = lists;
  const boxes = [
    { title: "Not found", serials: notFound },
    { title: "Extra", serials: extra },
    { title: "In parcels", serials: inParcels },
  ];

  function opener(group: SerialGroup): (() => void) | undefined {
    return group.serials.length > 0 ? () => onOpen(group) : undefined;
  }

  return (
    <Panel
      caption={caption}
      count={found.length}
      unit={`of ${formatCount(found.length + notFound.length)} found`}
      onPress={opener({ title: "Found", serials: found })}
      boxes={boxes.map(box => ({
        label: box.title,
        count: box.serials.length,
        onPress: opener(box),
      }))}
    />
  );
}
