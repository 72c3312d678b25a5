import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { showFailure } from "../store/toast";
import { closeScreen } from "./close-screen";

/**
 * While `hasUnsaved`, every way of leaving the screen waits for `mayLeave`.
 * Gives the function that leaves without asking, for when the work has been saved.
 */
export function useExitQuestion(hasUnsaved: boolean, mayLeave: () => Promise<boolean>): () => void {
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(hasUnsaved && !isFinished, ({ data }) => {
    mayLeave().then(may => may && navigation.dispatch(data.action), showFailure);
  });

  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  return () => setIsFinished(true);
}
