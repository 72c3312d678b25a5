import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useDeferredValue, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CopyAge } from "../headsets/CopyAge";
import { Field, noAutocorrect } from "../ui/Field";
import { TabHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { NotLoaded } from "../ui/Loaded";
import { Pinned, Screen } from "../ui/Screen";
import { FleetOverview } from "./FleetOverview";
import { SearchResults } from "./SearchResults";

/** The Headsets tab. All of it comes from the phone's copies. */
export function FleetScreen(): ReactNode {
  const query = useQuery(useWorkspace().copies.fleet);
  const [typed, setTyped] = useState("");
  const [model, setModel] = useState<string | null>(null);
  const search = useDeferredValue(typed.trim());

  function chooseModel(chosen: string | null): void {
    setModel(chosen);
    setTyped("");
    Keyboard.dismiss();
  }

  const content = search ? (
    <SearchResults search={search} onChooseModel={chooseModel} />
  ) : (
    <FleetOverview model={model} onChooseModel={chooseModel} />
  );

  return (
    <Screen>
      <TabHeader title="Headsets">
        <IconButton
          look="lit"
          icon="maximize"
          label="Scan to find"
          onPress={() => router.navigate("/find")}
        />
      </TabHeader>

      <Pinned>
        <Field
          {...noAutocorrect}
          autoCapitalize="none"
          icon="search"
          label="Serial, holder or model"
          returnKeyType="search"
          maxLength={80}
          value={typed}
          onChangeText={setTyped}
          end={
            typed !== "" && (
              <IconButton look="quiet" icon="x" label="Clear search" onPress={() => setTyped("")} />
            )
          }
        />
        {query.data && <CopyAge of="fleet" />}
      </Pinned>

      {query.data ? content : <NotLoaded query={query} />}
    </Screen>
  );
}
