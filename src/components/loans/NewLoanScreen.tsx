import type { Directory, LoanTerms } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { createLoan } from "../../api/loans";
import { useDirectory } from "../../hooks/useDirectory";
import { useExitQuestion } from "../../hooks/useExitQuestion";
import { useLoanForm } from "../../hooks/useLoanForm";
import { useSite } from "../../hooks/useSite";
import { useWorkspace } from "../../hooks/useWorkspace";
import { askToConfirm } from "../../store/question";
import { showSuccess } from "../../store/toast";
import { readLoanForm } from "../../views/loans/loan-form";
import { loanLink } from "../../views/loans/loan-links";
import { countOfModel } from "../../views/wording";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { ChooserList, type Option } from "../ui/ChooserList";
import { Header } from "../ui/Header";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { siteOption } from "../ui/site-option";
import { LoanFields } from "./LoanFields";

function whatWillHappen({ count, model = null, carrierId }: LoanTerms): string {
  const headsets = countOfModel({ count, model });
  return carrierId
    ? `Plans a pickup and a delivery of ${headsets}.`
    : `Asks the keepers to send ${headsets} by parcel.`;
}

function BorrowerStep({ onChoose }: { onChoose: (id: string) => void }): ReactNode {
  const query = useDirectory();

  function optionsIn({ sites }: Directory): Option[] {
    return sites
      .filter(site => site.kind === "borrower")
      .map(site => siteOption(site, () => onChoose(site.id)));
  }

  return (
    <Screen>
      <Header isModal title="New loan" subtitle="Who is borrowing?" />

      <Loaded query={query}>
        {directory => (
          <ChooserList
            searchLabel="Search borrowers"
            groups={[{ title: "Borrowers", options: optionsIn(directory) }]}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function NewLoanScreen({ borrowerId: givenId }: { borrowerId?: string }): ReactNode {
  const { api, refresh } = useWorkspace();
  const [borrowerId, setBorrowerId] = useState(givenId);
  const borrower = useSite(borrowerId);
  const state = useLoanForm();

  const finish = useExitQuestion(state.isChanged, () =>
    askToConfirm({ title: "Discard this loan?", label: "Discard", isDestructive: true }),
  );

  if (!borrower) return <BorrowerStep onChoose={setBorrowerId} />;

  const { terms, problem } = readLoanForm(state.form, borrower.id);

  async function create(): Promise<void> {
    if (!terms) return;
    const { id } = await createLoan(api, terms);

    void refresh();
    showSuccess("Loan planned.");
    finish(loanLink(id));
  }

  return (
    <Screen>
      <Header
        title="New loan"
        subtitle={borrower.name}
        onBack={givenId ? undefined : () => setBorrowerId(undefined)}
      />
      <LoanFields {...state} />

      <ActionBar hint={terms ? whatWillHappen(terms) : problem}>
        <Button look="main" label="Plan loan" disabled={!terms} onPress={create} />
      </ActionBar>
    </Screen>
  );
}
