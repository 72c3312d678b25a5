import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Action } from "../../hooks/useAction";
import { useOnKeyboardHidden } from "../../hooks/useKeyboardShown";
import { space } from "../../theme/theme";
import { Field, noAutocorrect } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { SerialField } from "./SerialField";

type Props = {
  search: string;
  onSearch: (search: string) => void;
  onEntry: (text: string) => void;
  onDiscard: Action;
};

/**
 * The row above the scanned list. The search box replaces the serial field only while a search is
 * being typed, so that a hardware scanner works again while its results are on screen.
 */
export function ScanTools({ search, onSearch, onEntry, onDiscard }: Props): ReactNode {
  const [isTypingSearch, setIsTypingSearch] = useState(false);
  const hasSearch = search !== "";

  // The keyboard also hides for a moment as one field replaces the other, before anything is typed.
  useOnKeyboardHidden(() => {
    if (hasSearch) setIsTypingSearch(false);
  });

  function stopSearching(): void {
    setIsTypingSearch(false);
    onSearch("");
  }

  return (
    <View>
      <View style={styles.tools}>
        <View style={styles.field}>
          {isTypingSearch ? (
            <Field
              {...noAutocorrect}
              autoFocus
              icon="search"
              label="Search this list"
              enterKeyHint="search"
              onChangeText={text => onSearch(text.trim().toUpperCase())}
              onBlur={() => setIsTypingSearch(false)}
            />
          ) : (
            <SerialField onEntry={onEntry} />
          )}
        </View>

        {isTypingSearch || hasSearch ? (
          <IconButton icon="x" label="Stop searching" onPress={stopSearching} />
        ) : (
          <IconButton icon="search" label="Search" onPress={() => setIsTypingSearch(true)} />
        )}
        <IconButton icon="trash-2" label="Discard draft" onPress={onDiscard} />
      </View>

      {hasSearch && !isTypingSearch && (
        <Text variant="label" ink="neutral" style={styles.searchNote}>
          Showing only serials that contain {search}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row", alignItems: "center", marginRight: -space.xs },
  field: { flex: 1, marginRight: space.xs },
  searchNote: { marginTop: space.sm },
});
