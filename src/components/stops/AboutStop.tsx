import type { ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { usePages } from "../../hooks/useDraft";
import { countRows } from "../../storage/draft";
import { addressAndContact } from "../../views/fleet/site-words";
import type { Stop } from "../../views/stops/stops";
import { PlanNote } from "../plans/PlanNote";
import { Text } from "../ui/Text";
import { StopButtons } from "./StopButtons";

/** Above a planned handoff's rows. All but the note makes room once scanning begins. */
export function AboutStop({ stop, draftId }: { stop: Stop; draftId: string }): ReactNode {
  const hasBegun = countRows(usePages(draftId)) > 0;

  return (
    <>
      {stop.note ? <PlanNote note={stop.note} /> : null}
      {!hasBegun && stop.site && (
        <Text variant="label" ink="neutral" selectable>
          {addressAndContact(stop.site)}
        </Text>
      )}
      {!hasBegun && <StopButtons stop={stop} onNotMade={closeScreen} />}
    </>
  );
}
