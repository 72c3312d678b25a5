import type { ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { usePages } from "../../hooks/useDraft";
import { countRows } from "../../storage/draft";
import { addressAndContact } from "../../views/fleet/site-words";
import type { Stop } from "../../views/stops/stops";
import { PlanNote } from "../plans/PlanNote";
import { DetailsLine } from "../ui/DetailsLine";
import { StopButtons } from "./StopButtons";

/** Above a planned handoff's rows. All but the note makes room once scanning begins. */
export function AboutStop({ stop, draftId }: { stop: Stop; draftId: string }): ReactNode {
  const hasBegun = countRows(usePages(draftId)) > 0;

  return (
    <>
      {stop.note ? <PlanNote note={stop.note} /> : null}
      {!hasBegun && stop.site && <DetailsLine selectable text={addressAndContact(stop.site)} />}
      {!hasBegun && <StopButtons stop={stop} onNotMade={closeScreen} />}
    </>
  );
}
