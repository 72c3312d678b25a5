import { formatCount, type Serial } from "@baton/domain";
import type { ReactNode } from "react";
import type { SerialGroup } from "../headsets/SerialsStep";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";

const ROWS_SHOWN = 3;

type Props<Item> = {
  title: string;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  onOpen: (group: SerialGroup) => void;
};

/** A section of a review: its first few rows, and a link to all of them. Empty, it shows nothing. */
export function FirstSerials<Item extends { serial: Serial }>(props: Props<Item>): ReactNode {
  const { title, items, renderRow, onOpen } = props;
  if (items.length === 0) return null;

  return (
    <>
      <Heading title={title} aside={formatCount(items.length)} />
      <Card>
        {items.slice(0, ROWS_SHOWN).map(renderRow)}
        {items.length > ROWS_SHOWN && (
          <Button
            look="link"
            label={`Show all ${formatCount(items.length)}`}
            onPress={() => onOpen({ title, serials: items.map(item => item.serial) })}
          />
        )}
      </Card>
    </>
  );
}
