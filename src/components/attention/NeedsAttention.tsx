import type { TasksReply } from "@baton/domain";
import type { ReactNode } from "react";
import { useAttention } from "../../hooks/useAttention";
import { useCountSources } from "../../hooks/useCounts";
import { useRunningLoans } from "../../hooks/useRunningLoans";
import { attentionLines } from "../../views/attention/attention-lines";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { AttentionRow } from "./AttentionRow";

/** What a manager should look at, although it is no task of theirs. */
export function NeedsAttention({ flagged }: Pick<TasksReply, "flagged">): ReactNode {
  const { sources, queries } = useAttention();
  const runningLoans = useRunningLoans();
  const { counts } = useCountSources();

  const lines = attentionLines({ ...sources, runningLoans, counts, flagged });
  const hasFailed = Object.values(queries).some(query => query.error);

  return (
    <>
      {(lines.length > 0 || hasFailed) && <Heading title="Needs attention" />}
      {hasFailed && (
        <Callout tone="warning" message="Couldn't check just now, so this may be out of date." />
      )}

      {lines.length > 0 && (
        <Card>
          {lines.map(line => (
            <AttentionRow key={line.link} line={line} />
          ))}
        </Card>
      )}
    </>
  );
}
