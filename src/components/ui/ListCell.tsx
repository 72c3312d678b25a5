import { createContext, use, type ReactNode, type RefObject } from "react";
import { View, type LayoutChangeEvent, type ViewProps } from "react-native";

export const ListLengthContext = createContext<RefObject<number>>({ current: 0 });

/** FlashList throws when a row reports its layout after the list has become too short to have it. */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const length = use(ListLengthContext);

  function reportIfStillListed(event: LayoutChangeEvent): void {
    if (index < length.current) onLayout?.(event);
  }

  return <View {...props} onLayout={reportIfStillListed} />;
}
