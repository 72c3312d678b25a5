import { countOf, type Site } from "@baton/domain";
import { matchesSearch } from "../../lib/matches";
import { countRows, NO_PAGES, type ParcelDraft } from "../../storage/draft";
import type { DraftsState } from "../../store/drafts";
import type { IconLabel, StatusLabel } from "../../theme/labels";
import { formatDayAndTime } from "../dates";
import { draftLink } from "../links";
import { itemStateWords } from "../outbox/item-words";
import { describeExpected } from "../plans/plan-words";
import { joinDetails, parcelWords } from "../wording";
import type { ParcelView } from "./parcel-view";
import { describeContents, parcelState } from "./parcel-words";
import { whyStranded } from "./stranded";
import { compactTracking } from "./tracking";

export type ParcelLine = {
  state: IconLabel;
  title: string;
  subtitle: string;
  trackingNumber: string | null;
  remark?: StatusLabel;
  link: string;
};

type Sources = DraftsState & { parcels: ParcelView[]; sites: Site[]; today: Date };

/** The parcels that are being scanned into on this phone, then all the others. */
export function parcelLines({ parcels, drafts, pages, sites, today }: Sources): ParcelLine[] {
  function titleOf(destinationSiteId: string | null): string {
    const destination = sites.find(site => site.id === destinationSiteId);
    return destination ? `To ${destination.name}` : "Parcel";
  }

  function draftLine(draft: ParcelDraft): ParcelLine {
    const parcel = parcels.find(each => each.id === draft.subjectId);
    const stranded = whyStranded(draft, parcel);

    return {
      state: parcelWords.draft,
      title: titleOf(draft.destinationSiteId),
      subtitle: countOf(countRows(pages[draft.id] ?? NO_PAGES), "headset"),
      trackingNumber: null,
      remark: stranded ? { label: "Your scans need another parcel", tone: "warning" } : undefined,
      link: draftLink(draft),
    };
  }

  function parcelLine(parcel: ParcelView): ParcelLine {
    const { plan, unsent } = parcel;
    const time = parcel.deliveredAt ?? parcel.sentAt;
    const isToPack = plan !== null && parcel.serials.length === 0;

    return {
      state: parcelState(parcel),
      title: titleOf(parcel.destinationSiteId),
      subtitle: joinDetails(
        isToPack ? `Pack ${describeExpected(plan)}` : describeContents(parcel),
        parcel.cargoCompany,
        time && formatDayAndTime(time, today),
      ),
      trackingNumber: parcel.trackingNumber,
      remark: unsent && itemStateWords[unsent.state],
      link: `/parcel/${parcel.id}`,
    };
  }

  const begun = drafts.filter(draft => draft.kind === "parcel");
  const others = parcels.filter(
    ({ id, status }) => status !== "draft" || !begun.some(draft => draft.subjectId === id),
  );

  return [...begun.map(draftLine), ...others.map(parcelLine)];
}

export function matchesParcel(
  { title, subtitle, trackingNumber }: ParcelLine,
  search: string,
): boolean {
  return (
    compactTracking(trackingNumber).includes(compactTracking(search)) ||
    matchesSearch(joinDetails(title, subtitle, trackingNumber), search)
  );
}
