import type { ReactNode } from "react";
import { useDirectory } from "../../hooks/useDirectory";
import { Chip, ChipCloud } from "../ui/Chip";

type Props = {
  value: string | null | undefined;
  onChange: (carrierId: string | null) => void;
  /** What it means to choose no carrier. */
  noneLabel: string;
};

export function CarrierChips({ value, onChange, noneLabel }: Props): ReactNode {
  const carriers = useDirectory().data?.staff.filter(person => person.role === "carrier") ?? [];

  return (
    <ChipCloud>
      {carriers.map(({ id, displayName }) => (
        <Chip key={id} label={displayName} selected={id === value} onPress={() => onChange(id)} />
      ))}
      <Chip label={noneLabel} selected={value === null} onPress={() => onChange(null)} />
    </ChipCloud>
  );
}
