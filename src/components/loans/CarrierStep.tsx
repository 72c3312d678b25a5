import { countOf, type LoanDetail, type User } from "@baton/domain";
import type { ReactNode } from "react";
import { useDirectory } from "../../hooks/useDirectory";
import { loanName } from "../../views/loans/loan-words";
import { countUndelivered, hasMoreToDeliver } from "../../views/loans/step-words";
import { joinDetails } from "../../views/wording";
import { Callout } from "../ui/Callout";
import { ChooserList, type Option } from "../ui/ChooserList";
import { Header } from "../ui/Header";
import { Loaded } from "../ui/Loaded";
import { Pinned, Screen } from "../ui/Screen";

type Props = { loan: LoanDetail; onChoose: (carrier: User) => Promise<void>; onBack: () => void };

export function CarrierStep({ loan, onChoose, onBack }: Props): ReactNode {
  const query = useDirectory();
  const toHandOver = hasMoreToDeliver(loan) ? countUndelivered(loan) : 0;

  function optionFor(carrier: User): Option {
    const isPresent = carrier.id === loan.carrierId;

    return {
      id: carrier.id,
      name: carrier.displayName,
      about: isPresent ? "Has this loan now" : "Carrier",
      icon: "truck",
      choose: isPresent ? onBack : () => onChoose(carrier),
    };
  }

  return (
    <Screen>
      <Header
        title="Choose a carrier"
        subtitle={joinDetails(loanName(loan), loan.borrowerName)}
        onBack={onBack}
      />

      {toHandOver > 0 && (
        <Pinned>
          <Callout
            tone="warning"
            message={`The ${countOf(toHandOver, "headset")} already picked up must be handed to the new carrier.`}
          />
        </Pinned>
      )}

      <Loaded query={query}>
        {({ staff }) => (
          <ChooserList
            searchLabel="Search carriers"
            groups={[
              {
                title: "Carriers",
                options: staff.filter(person => person.role === "carrier").map(optionFor),
              },
            ]}
          />
        )}
      </Loaded>
    </Screen>
  );
}
