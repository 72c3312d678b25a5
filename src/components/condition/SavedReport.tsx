import { countOf } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { reportQuery } from "../../api/damage";
import { useOutbox } from "../../hooks/useOutbox";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import { isUnsent } from "../../outbox/item";
import type { ScanRow } from "../../storage/draft";
import { itemStateWords } from "../../views/outbox/item-words";
import { joinDetails, reportWords } from "../../views/wording";
import { PhotoPager } from "../damage/PhotoPager";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Quote } from "../ui/Quote";

/** A row's report: from the outbox until it is sent, and from the server afterwards. */
export function SavedReport({ id, known }: { id: string; known: ScanRow["report"] }): ReactNode {
  const { uriOf } = useServices().device.photos;
  const { api } = useWorkspace();
  const unsent = useOutbox().find(item => item.clientId === id && isUnsent(item));
  const { data: report } = useQuery({ ...reportQuery(api, id), enabled: !unsent });

  const sources = unsent
    ? unsent.photos.map(photo => ({ uri: uriOf(photo.id) }))
    : (report?.photoUrls.map(api.imageSource) ?? []);
  const state = report ? reportWords(report) : itemStateWords[unsent?.state ?? "sent"];

  return (
    <>
      <Heading title="Your report" />
      {sources.length > 0 && <PhotoPager sources={sources} />}
      <Card>
        <Quote
          text={report?.note ?? known?.note ?? "Damage has been reported."}
          source={joinDetails(known && countOf(known.photoCount, "photo"), state.label)}
        />
      </Card>
    </>
  );
}
