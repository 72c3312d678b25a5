import { router } from "expo-router";
import type { ReactNode } from "react";
import { useUser } from "../../hooks/useWorkspace";
import { countingLink } from "../../views/counts/count-links";
import type { HolderProfile } from "../../views/fleet/holder-profile";
import { newLoanLink } from "../../views/loans/loan-links";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";

type Props = {
  holder: HolderProfile;
  /** Left out when there is nothing to correct. */
  onCorrect?: () => void;
};

export function HolderActions({ holder, onCorrect }: Props): ReactNode {
  const user = useUser();

  const buttons = [
    user.role === "manager" && onCorrect && (
      <Button key="correct" icon="edit-3" label="Correct" onPress={onCorrect} />
    ),
    user.role === "manager" && holder.kind === "borrower" && (
      <Button
        key="loan"
        look="main"
        icon="plus"
        label="New loan"
        onPress={() => router.navigate(newLoanLink(holder.id))}
      />
    ),
    user.role === "keeper" && user.siteId === holder.id && (
      <Button
        key="count"
        look="main"
        icon="check-square"
        label="Count stock"
        onPress={() => router.navigate(countingLink(holder.id))}
      />
    ),
  ].filter(Boolean);

  return buttons.length > 0 && <ActionBar>{buttons}</ActionBar>;
}
