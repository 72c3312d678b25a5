import { formatCount, noteSchema } from "@baton/domain";
import type { ReactNode } from "react";
import { useFleet, useFleetCheckedAt } from "../../hooks/useFleet";
import type { LoanFormState } from "../../hooks/useLoanForm";
import { useLocalDay } from "../../hooks/useLocalDay";
import { inputError } from "../../lib/input-error";
import { dayOf, nextDays, weeksAfter } from "../../views/days";
import { countProblem, shortStockWarning } from "../../views/loans/loan-form";
import { modelsToLend } from "../../views/loans/loan-stock";
import { Callout } from "../ui/Callout";
import { Chip, ChipCloud } from "../ui/Chip";
import { DayPicker } from "../ui/DayPicker";
import { Field } from "../ui/Field";
import { Heading } from "../ui/Heading";
import { Body } from "../ui/Screen";
import { CarrierChips } from "./CarrierChips";

export function LoanFields({ form, change, warehouses }: LoanFormState): ReactNode {
  const today = useLocalDay();
  const models = modelsToLend(useFleet());
  const knowsStock = useFleetCheckedAt() !== null;

  const stock = knowsStock ? warehouses.find(each => each.id === form.warehouseSiteId) : undefined;
  const warning = stock && shortStockWarning(form, stock.free, stock.name);

  return (
    <Body>
      <Field
        autoFocus
        label="Number of headsets"
        keyboardType="number-pad"
        returnKeyType="done"
        value={form.countText}
        error={form.countText ? countProblem(form.countText) : undefined}
        onChangeText={countText => change({ countText })}
      />
      <ChipCloud>
        {[null, ...models].map(model => (
          <Chip
            key={model ?? ""}
            label={model ?? "Any model"}
            selected={model === form.model}
            onPress={() => change({ model })}
          />
        ))}
      </ChipCloud>

      <Heading title="From" aside={stock && `${formatCount(stock.free)} free`} />
      <ChipCloud>
        {warehouses.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === form.warehouseSiteId}
            onPress={() => change({ warehouseSiteId: id })}
          />
        ))}
      </ChipCloud>
      {warning && <Callout tone="warning" message={warning} />}

      <Heading title="Carrier" />
      <CarrierChips
        value={form.carrierId}
        onChange={carrierId => change({ carrierId })}
        noneLabel="By parcel"
      />

      <DayPicker
        label="Deliver"
        value={form.deliverOn}
        onChange={deliverOn => change({ deliverOn })}
        suggestions={nextDays(today)}
        earliest={dayOf(today)}
      />
      <DayPicker
        label="Due back"
        value={form.dueBackOn}
        onChange={dueBackOn => change({ dueBackOn })}
        suggestions={weeksAfter(form.deliverOn)}
        earliest={form.deliverOn}
      />

      <Field
        multiline
        label="Note for its tasks (optional)"
        value={form.note}
        error={inputError(noteSchema, form.note)}
        onChangeText={note => change({ note })}
      />
    </Body>
  );
}
