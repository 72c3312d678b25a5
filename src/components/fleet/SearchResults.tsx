import { limits, type Serial } from "@baton/domain";
import type { ReactNode } from "react";
import { useDirectory } from "../../hooks/useDirectory";
import { useFleet } from "../../hooks/useFleet";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { StatusLabel } from "../../theme/labels";
import { findModels, findSerials, keyOfLine, type FleetLine } from "../../views/fleet/fleet-lines";
import { exceptionWords } from "../../views/fleet/fleet-words";
import { findHolders } from "../../views/fleet/holder-lines";
import { statusWords } from "../../views/wording";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Tile } from "../ui/Tile";
import { CountRow } from "./CountRow";
import { RowWithHolder } from "./FleetRows";

type Props = { search: string; onChooseModel: (model: string) => void };

export function SearchResults({ search, onChooseModel }: Props): ReactNode {
  const { refresh } = useWorkspace();
  const fleet = useFleet();
  const directory = useDirectory().data;
  const serials = findSerials(fleet, search);

  function stateOf(serial: Serial): StatusLabel | undefined {
    const headset = fleet.find(serial);
    return exceptionWords(fleet, serial) ?? (headset && statusWords[headset.status]);
  }

  function renderRow(line: FleetLine): ReactNode {
    switch (line.kind) {
      case "count":
        return <CountRow line={line} />;
      case "serial":
        return <RowWithHolder serial={line.title} pill={stateOf(line.title)} />;
      case "model":
        return (
          <Row
            lead={<Tile icon="headphones" tone="accent" />}
            title={line.title}
            count={line.count}
            onPress={() => onChooseModel(line.title)}
          />
        );
    }
  }

  return (
    <CardList<FleetLine>
      sections={[
        { title: "Models", items: findModels(fleet, search) },
        { title: "Holders", items: findHolders({ fleet, directory }, search) },
        { title: "Serials", items: serials },
      ]}
      keyOf={keyOfLine}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="search"
          title="Nothing found"
          message={`No serial, holder or model matches “${search}”.`}
        />
      }
      below={
        serials.length >= limits.searchResults && (
          <Text variant="label" ink="neutral">
            These are the first {limits.searchResults}. Type more of the serial to see others.
          </Text>
        )
      }
      onRefresh={refresh}
    />
  );
}
