import { parcelAsHolder, type Site } from "@baton/domain";
import type { ReactNode } from "react";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import type { ParcelDraft } from "../../storage/draft";
import { ChooserList, type Option } from "../ui/ChooserList";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { siteOption } from "../ui/site-option";

type Props = { draft: ParcelDraft; sites: Site[]; onChosen: () => void };

export function DestinationStep({ draft, sites, onChosen }: Props): ReactNode {
  const { drafts } = useWorkspace();
  const { siteId } = useUser();

  async function choose(site: Site): Promise<void> {
    const title = parcelAsHolder(draft.subjectId, site.name).name;

    await drafts.save(draft, { destinationSiteId: site.id, title });
    onChosen();
  }

  function optionsOf(kind: Site["kind"]): Option[] {
    return sites
      .filter(site => site.kind === kind && site.id !== siteId)
      .map(site => siteOption(site, () => choose(site)));
  }

  return (
    <Screen>
      <Header title="New parcel" subtitle="Where is it going?" />
      <ChooserList
        searchLabel="Search destinations"
        groups={[
          { title: "Warehouses", options: optionsOf("warehouse") },
          { title: "Borrowers", options: optionsOf("borrower") },
        ]}
      />
    </Screen>
  );
}
