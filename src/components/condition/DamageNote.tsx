import { limits } from "@baton/domain";
import type { ReactNode } from "react";
import { Chip, ChipCloud } from "../ui/Chip";
import { Field } from "../ui/Field";
import { Heading } from "../ui/Heading";

const STARTERS = ["Cracked lens", "Broken strap", "Crushed box", "No power", "Water damage"];

export function DamageNote({
  note,
  onChange,
}: {
  note: string;
  onChange: (note: string) => void;
}): ReactNode {
  function append(starter: string): void {
    onChange(`${note.trim()} ${starter}. `.trimStart().slice(0, limits.noteLength));
  }

  return (
    <>
      <Heading title="What is wrong?" />
      <ChipCloud>
        {STARTERS.map(starter => (
          <Chip key={starter} label={starter} onPress={() => append(starter)} />
        ))}
      </ChipCloud>

      <Field
        multiline
        label="Describe the damage"
        value={note}
        maxLength={limits.noteLength}
        onChangeText={onChange}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
    </>
  );
}
