import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { showFailure } from "../store/toast";
import { closeScreen } from "./close-screen";

/**
 * While `hasUnsaved`, every way of leaving the screen waits for `mayLeave`.
 * Gives the function that leaves without asking, for when the work has been saved. Given a link,
 * it opens that in this screen's place.
 */
export function useExitQuestion(
  hasUnsaved: boolean,
  mayLeave: () => Promise<boolean>,
): (next?: string) => void {
  const navigation = useNavigation();
  const [finished, setFinished] = useState<{ next?: string } | null>(null);

  usePreventRemove(hasUnsaved && !finished, ({ data }) => {
    mayLeave().then(may => may && navigation.dispatch(data.action), showFailure);
  });

  useEffect(() => {
    if (finished?.next) router.replace(finished.next);
    else if (finished) closeScreen();
  }, [finished]);

  return next => setFinished({ next });
}
