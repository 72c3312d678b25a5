import { countOf, type Serial } from "@baton/domain";
import type { ReactNode } from "react";
import { joinDetails } from "../../views/wording";
import { CardList } from "../ui/CardList";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { HeadsetRow } from "./HeadsetRow";

export type SerialGroup = { title: string; serials: Serial[] };

type Props = {
  group: SerialGroup;
  subtitle: string;
  onBack: () => void;
  onOpen?: (serial: Serial) => void;
};

/** The serials that a number on another screen counts. */
export function SerialsStep({
  group: { title, serials },
  subtitle,
  onBack,
  onOpen,
}: Props): ReactNode {
  return (
    <Screen>
      <Header
        title={title}
        subtitle={joinDetails(subtitle, countOf(serials.length, "headset"))}
        onBack={onBack}
      />
      <CardList
        sections={[{ items: serials }]}
        keyOf={serial => serial}
        renderRow={serial => (
          <HeadsetRow
            serial={serial}
            chevron={onOpen !== undefined}
            onPress={onOpen ? () => onOpen(serial) : null}
          />
        )}
      />
    </Screen>
  );
}
