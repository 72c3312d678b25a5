import type { Counterpart, Directory, Site } from "@baton/domain";
import type { ReactNode } from "react";
import { useDirectory } from "../../hooks/useDirectory";
import { roleNames } from "../../views/wording";
import { ChooserList, type Option } from "../ui/ChooserList";
import { Header } from "../ui/Header";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { siteOption } from "../ui/site-option";

export type NewHolder = Counterpart & { name: string };

type Props = { subtitle: string; onChoose: (holder: NewHolder) => void; onBack?: () => void };

export function HolderStep({ subtitle, onChoose, onBack }: Props): ReactNode {
  const query = useDirectory();

  function siteOptions({ sites }: Directory, kind: Site["kind"]): Option[] {
    return sites
      .filter(site => site.kind === kind)
      .map(site =>
        siteOption(site, () => onChoose({ type: "site", id: site.id, name: site.name })),
      );
  }

  // A keeper stands for their warehouse, and holds nothing in person.
  function staffOptions({ staff }: Directory): Option[] {
    return staff
      .filter(person => person.role !== "keeper")
      .map(({ id, displayName: name, role }) => ({
        id,
        name,
        about: roleNames[role],
        icon: "user",
        choose: () => onChoose({ type: "staff", id, name }),
      }));
  }

  return (
    <Screen>
      <Header title="Who is the holder?" subtitle={subtitle} onBack={onBack} />

      <Loaded query={query}>
        {directory => (
          <ChooserList
            searchLabel="Search sites and staff"
            groups={[
              { title: "Warehouses", options: siteOptions(directory, "warehouse") },
              { title: "Borrowers", options: siteOptions(directory, "borrower") },
              { title: "Staff", options: staffOptions(directory) },
            ]}
          />
        )}
      </Loaded>
    </Screen>
  );
}
