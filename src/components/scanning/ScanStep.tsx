import { formatCount } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { closeScreen } from "../../hooks/close-screen";
import type { Action } from "../../hooks/useAction";
import { useDiscardDraft } from "../../hooks/useDiscardDraft";
import { usePages } from "../../hooks/useDraft";
import { useFetchFirst } from "../../hooks/useFetchFirst";
import { useKeyboardShown } from "../../hooks/useKeyboardShown";
import { useScanning } from "../../hooks/useScanning";
import { useThenOrNow } from "../../hooks/useThenOrNow";
import type { ScanDraft } from "../../storage/draft";
import { space } from "../../theme/theme";
import type { Filter } from "../../views/scanning/listing";
import type { ScanRules } from "../../views/scanning/scan-rules";
import { tallyRows } from "../../views/scanning/tally";
import { CopyAge } from "../headsets/CopyAge";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Header } from "../ui/Header";
import { Progress } from "../ui/Progress";
import { Pinned, Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { LostRowsWarning } from "./LostRowsWarning";
import { ScanFilters } from "./ScanFilters";
import { ScanList } from "./ScanList";
import { ScanTools } from "./ScanTools";
import { Viewfinder } from "./Viewfinder";

type Props = {
  draft: ScanDraft;
  rules: ScanRules;
  subtitle: string;
  /** Goes above the rows, such as a plan's note. */
  above?: ReactNode;
  nextLabel: string;
  onNext: Action;
  onBack?: () => void;
};

/** The scanning step of a receipt, a handoff or a parcel. */
export function ScanStep(props: Props): ReactNode {
  const { draft, rules, subtitle, above, nextLabel, onNext, onBack } = props;
  const pages = usePages(draft.id);
  const { outcome, scan, check, undo } = useScanning(draft, rules);
  const discardDraft = useDiscardDraft();
  const settleThenOrNow = useThenOrNow(draft);
  const [filter, setFilter] = useState<Filter>("scanned");
  const [search, setSearch] = useState("");
  const isTyping = useKeyboardShown();

  const { goal } = rules;
  const tally = tallyRows(pages, rules);
  const needsAScan = tally.rows === 0 && (draft.kind === "handoff" || draft.kind === "parcel");

  const next = useFetchFirst(async () => {
    if (await settleThenOrNow()) await onNext();
  });

  async function discard(): Promise<void> {
    if (await discardDraft(draft.id)) closeScreen();
  }

  return (
    <Screen>
      <Header title={draft.title} subtitle={subtitle} maxSubtitleLines={1} onBack={onBack}>
        <Text variant="rowTitle" ink="neutral" maxFontSizeMultiplier={1.3} style={styles.count}>
          <Text variant="tabTitle" maxFontSizeMultiplier={1.3}>
            {formatCount(tally.count)}
          </Text>
          {goal ? ` of ${formatCount(goal.expectedCount)}` : " scanned"}
        </Text>
      </Header>

      <Pinned>
        <LostRowsWarning draftId={draft.id} />
        <CopyAge />
        {goal && <Progress done={tally.count} total={goal.expectedCount} />}
        <Viewfinder outcome={outcome} onScan={scan} onUndo={undo} />
        <ScanTools search={search} onSearch={setSearch} onEntry={scan} onDiscard={discard} />
      </Pinned>

      <ScanFilters tally={tally} rules={rules} chosen={filter} onChoose={setFilter} />
      <ScanList
        key={filter}
        draft={draft}
        pages={pages}
        rules={rules}
        tally={tally}
        above={above}
        onCheck={check}
        filter={filter}
        search={search}
      />

      {!isTyping && (
        <ActionBar hint={needsAScan ? "Scan at least one headset." : undefined}>
          <Button look="main" label={nextLabel} disabled={needsAScan} onPress={next} />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { marginRight: space.xs },
});
