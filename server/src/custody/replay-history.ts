import { type Replay, replayCustody } from "@baton/domain";
import { type MoveEvent, toMoveEvent } from "./history";
import type { HistoryRow } from "../db/queries/headset-history";

export type ReplayedHistory = Replay<MoveEvent<HistoryRow>>;

export function replayHistory(history: HistoryRow[]): ReplayedHistory {
  return replayCustody(history.map(row => toMoveEvent(row, row.moveNumber, row.creates)));
}
