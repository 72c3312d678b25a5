import { countOf } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { reportQuery } from "../../api/damage";
import { useFleet } from "../../hooks/useFleet";
import { useOutbox } from "../../hooks/useOutbox";
import { useServices } from "../../hooks/useServices";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { isUnsent } from "../../outbox/item";
import type { ScanRow } from "../../storage/draft";
import { itemStateWords } from "../../views/outbox/item-words";
import { joinDetails, reportWords } from "../../views/wording";
import { PhotoPager } from "../damage/PhotoPager";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Quote } from "../ui/Quote";

/** A row's report, from the outbox or the server. Without signal, the fleet's copy has its note. */
export function FiledReport({ id, row }: { id: string; row: ScanRow }): ReactNode {
  const { uriOf } = useServices().device.photos;
  const { api } = useWorkspace();
  const user = useUser();
  const fleet = useFleet();

  const unsent = useOutbox().find(item => item.clientId === id && isUnsent(item));
  const { data: fetched, isError } = useQuery({ ...reportQuery(api, id), enabled: !unsent });
  const report = fetched ?? fleet.reportsOn(row.serial).find(each => each.id === id);

  const sources = unsent
    ? unsent.photos.map(photo => ({ uri: uriOf(photo.id) }))
    : (fetched?.photoUrls.map(api.imageSource) ?? []);
  const state = unsent ? itemStateWords[unsent.state] : fetched && reportWords(fetched);
  const reporterId = report?.reportedBy ?? user.id;
  const reporter = fleet.nameHolder({ type: "staff", id: reporterId });

  return (
    <>
      <Heading title={reporterId === user.id ? "Your report" : `Reported by ${reporter.name}`} />
      {sources.length > 0 && <PhotoPager sources={sources} />}
      <Card>
        <Quote
          text={report?.note ?? row.report?.note ?? "Damage has been reported."}
          source={joinDetails(
            sources.length > 0 && countOf(sources.length, "photo"),
            sources.length === 0 && isError && "Its photos need a connection",
            state?.label,
          )}
        />
      </Card>
    </>
  );
}
