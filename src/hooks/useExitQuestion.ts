import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { leave } from "../lib/leave";
import { showFailure } from "../store/toast";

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
    if (isFinished) leave();
  }, [isFinished]);

  return () => setIsFinished(true);
}
