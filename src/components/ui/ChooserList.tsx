import { useState, type ReactNode } from "react";
import type { Action } from "../../hooks/useAction";
import { matchesSearch } from "../../lib/matches";
import type { IconName } from "../../theme/labels";
import { CardList } from "./CardList";
import { EmptyState } from "./EmptyState";
import { Field } from "./Field";
import { Row } from "./Row";
import { Pinned } from "./Screen";
import { Tile } from "./Tile";

export type Option = { id: string; name: string; about: string; icon: IconName; choose: Action };

type Props = { searchLabel: string; groups: { title: string; options: Option[] }[] };

/** People or places to search through and choose one of. */
export function ChooserList({ searchLabel, groups }: Props): ReactNode {
  const [search, setSearch] = useState("");

  const sections = groups.map(({ title, options }) => ({
    title,
    items: options.filter(({ name, about }) => matchesSearch(`${name} ${about}`, search)),
  }));

  return (
    <>
      <Pinned>
        <Field icon="search" label={searchLabel} autoCorrect={false} onChangeText={setSearch} />
      </Pinned>

      <CardList
        sections={sections}
        keyOf={option => option.id}
        renderRow={({ name, about, icon, choose }) => (
          <Row
            chevron
            lead={<Tile icon={icon} tone="info" />}
            title={name}
            subtitle={about}
            onPress={choose}
          />
        )}
        empty={
          <EmptyState
            icon="search"
            title="No match"
            message="Check the spelling, or ask operations to add them."
          />
        }
      />
    </>
  );
}
