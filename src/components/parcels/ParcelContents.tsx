import type { Parcel } from "@baton/domain";
import type { ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { parcelSections } from "../../views/parcels/parcel-sections";
import { CopyAge } from "../headsets/CopyAge";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { CardList, countedSection } from "../ui/CardList";

type Props = { parcel: Parcel | undefined; empty?: ReactNode; children: ReactNode };

/** A parcel's headsets, with `children` above them. */
export function ParcelContents({ parcel, empty, children }: Props): ReactNode {
  const fleet = useFleet();
  const sections = parcel ? parcelSections(parcel, fleet) : [];

  return (
    <CardList
      above={
        <>
          <CopyAge of="parcels" />
          {children}
        </>
      }
      sections={sections.map(({ title, rows }) => countedSection(title, rows))}
      keyOf={row => row.serial}
      renderRow={row => <HeadsetRow chevron {...row} />}
      empty={empty}
    />
  );
}
