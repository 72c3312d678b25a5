import { formatCount, type Serial } from "@baton/domain";
import type { ReactNode } from "react";
import type { SerialGroup } from "../headsets/SerialsStep";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";

const ROWS_SHOWN = 3;

type Props = SerialGroup & {
  renderRow: (serial: Serial) => ReactNode;
  onOpen: (group: SerialGroup) => void;
};

/** A section of a review: its first few rows, and a link to all of them. Empty, it shows nothing. */
export function FirstSerials({ title, serials, renderRow, onOpen }: Props): ReactNode {
  if (serials.length === 0) return null;

  return (
    <>
      <Heading title={title} aside={formatCount(serials.length)} />
      <Card>
        {serials.slice(0, ROWS_SHOWN).map(renderRow)}
        {serials.length > ROWS_SHOWN && (
          <Button
            look="link"
            label={`Show all ${formatCount(serials.length)}`}
            onPress={() => onOpen({ title, serials })}
          />
        )}
      </Card>
    </>
  );
}
