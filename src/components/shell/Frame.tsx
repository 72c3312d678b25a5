import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { questions } from "../../store/question";
import { themedStyles } from "../../theme/theme";
import { QuestionSheet } from "../ui/QuestionSheet";

/** What surrounds every screen: room for the keyboard, and the open question. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const question = useStore(questions, state => state.open);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <StatusBar style="auto" />

      {/* Android draws edge to edge, so the keyboard doesn't shrink the window there either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {/* Never flattened: a change of aria-hidden would then remount the native screens. */}
          <View collapsable={false} aria-hidden={question !== null} style={styles.fill}>
            {children}
          </View>

          {question && <QuestionSheet key={question.number} question={question} />}
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(palette => ({ fill: { flex: 1, backgroundColor: palette.canvas } }));
