import { PermissionStatus, type PermissionResponse } from "expo";
import type { Permission } from "./device";

export function toPermission({ status, canAskAgain }: PermissionResponse): Permission {
  if (status === PermissionStatus.GRANTED) return "granted";
  if (status === PermissionStatus.UNDETERMINED) return "undetermined";

  return canAskAgain ? "denied" : "blocked";
}
