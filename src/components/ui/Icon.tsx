import Feather from "@expo/vector-icons/Feather";
import type { ReactNode } from "react";
import type { IconName } from "../../theme/labels";
import { useInk, type Ink } from "./Text";

type Props = { name: IconName; ink?: Ink; size?: number };

export function Icon({ name, ink = "text", size = 20 }: Props): ReactNode {
  return <Feather name={name} size={size} color={useInk(ink)} aria-hidden />;
}
