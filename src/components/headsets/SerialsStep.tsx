import { countOf, type Serial } from "@baton/domain";
import type { ReactNode } from "react";
import { joinDetails } from "../../views/wording";
import { CardList } from "../ui/CardList";
import { Header } from "../ui/Header";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";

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
          <Row
            mono
            title={serial}
            chevron={onOpen !== undefined}
            onPress={onOpen && (() => onOpen(serial))}
          />
        )}
      />
    </Screen>
  );
}
