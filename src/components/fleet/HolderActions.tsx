import type { ReactNode } from "react";
import { useUser } from "../../hooks/useWorkspace";
import type { HolderProfile } from "../../views/fleet/holder-profile";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";

type Props = {
  holder: HolderProfile;
  /** Left out when there is nothing to correct. */
  onCorrect?: () => void;
};

export function HolderActions({ onCorrect }: Props): ReactNode {
  const user = useUser();

  const buttons = [
    user.role === "manager" && onCorrect && (
      <Button key="correct" icon="edit-3" label="Correct" onPress={onCorrect} />
    ),
  ].filter(Boolean);

  return buttons.length > 0 && <ActionBar>{buttons}</ActionBar>;
}
