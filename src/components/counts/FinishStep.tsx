import { useState, type ReactNode } from "react";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useConfirmCount } from "../../hooks/useConfirmCount";
import { useCorrectedWork } from "../../hooks/useCorrectedWork";
import { usePages } from "../../hooks/useDraft";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import type { CountDraft } from "../../storage/draft";
import { summarizeCount } from "../../views/counts/count-summary";
import type { CountView } from "../../views/counts/count-view";
import { finishHint, sharesOf } from "../../views/counts/count-words";
import { formatRecentTime } from "../../views/dates";
import type { ScanRules } from "../../views/scanning/scan-rules";
import { tallyRows } from "../../views/scanning/tally";
import { joinDetails } from "../../views/wording";
import { LocationRow } from "../confirming/LocationRow";
import { CopyAge } from "../headsets/CopyAge";
import { SerialsStep, type SerialGroup } from "../headsets/SerialsStep";
import { RowsToCheck } from "../scanning/RowsToCheck";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Header } from "../ui/Header";
import { Body, Screen } from "../ui/Screen";
import { SwitchRow } from "../ui/SwitchRow";
import { Tile } from "../ui/Tile";
import { CountPanel } from "./CountPanel";
import { FinishFindings } from "./FinishFindings";

type Props = { draft: CountDraft; count: CountView; rules: ScanRules; onBack: () => void };

const STAYS_OPEN = "The count stays open, and nothing is marked missing yet.";

export function FinishStep({ draft, count, rules, onBack }: Props): ReactNode {
  const { drafts } = useWorkspace();
  const user = useUser();
  const today = useLocalDay();
  const pages = usePages(draft.id);
  const fleet = useFleet(draft.id);
  const [opened, setOpened] = useState<SerialGroup | null>(null);

  const scans = pages.flat().map(row => row.serial);
  const summary = summarizeCount(count, scans, fleet);
  const confirming = useConfirmation(draft.id, useCorrectedWork(draft));
  const confirm = useConfirmCount({ draft, count, summary, rules }, confirming);
  const staysOpen = draft.moreToCome && !count.isFinished;

  async function setMoreToCome(moreToCome: boolean): Promise<void> {
    // Once the button is pressed, a change would no longer be sent.
    if (!confirming.isStamping) await drafts.save(draft, { moreToCome });
  }

  function whyOff(): string | null {
    if (user.siteId !== count.siteId)
      return `You no longer work at ${draft.title}, so you can't send this.`;
    if (tallyRows(pages, rules).doubtful > 0) return "Keep or remove the scans to check first.";
    return staysOpen && scans.length === 0 ? "Scan at least one headset." : null;
  }

  if (opened)
    return <SerialsStep group={opened} subtitle={draft.title} onBack={() => setOpened(null)} />;

  return (
    <Screen>
      <Header
        title="Finish the count"
        subtitle={joinDetails(draft.title, `begun ${formatRecentTime(count.startedAt, today)}`)}
        onBack={onBack}
      />

      <Body>
        <CopyAge />
        {count.isFinished && (
          <Callout
            tone="info"
            message="A colleague has finished this count. Your scans will be added to it."
          />
        )}
        <CountPanel
          caption={
            count.earlierParts.length > 0
              ? `With ${sharesOf(count.earlierParts)}`
              : "Counted by you"
          }
          lists={summary}
          onOpen={setOpened}
        />
        {!count.isFinished && (
          <Card>
            <SwitchRow
              lead={<Tile icon="clock" tone="info" />}
              title="More to come"
              subtitle="You or a colleague will scan the rest"
              value={draft.moreToCome}
              onChange={setMoreToCome}
            />
          </Card>
        )}

        <RowsToCheck draft={draft} rules={rules} onOpen={setOpened} />
        <FinishFindings summary={summary} fleet={fleet} onOpen={setOpened} />

        <Card>
          <LocationRow confirming={confirming} />
        </Card>
      </Body>

      <ActionBar hint={whyOff() ?? (staysOpen ? STAYS_OPEN : finishHint(summary))}>
        <Button label="Keep scanning" onPress={onBack} />
        <Button
          look="main"
          label={staysOpen || count.isFinished ? "Send my part" : "Finish"}
          disabled={whyOff() !== null}
          onPress={confirm}
        />
      </ActionBar>
    </Screen>
  );
}
