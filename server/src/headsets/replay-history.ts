import { type Replay, replayCustody } from "@baton/domain";
import { type Happening, happeningOf } from "../custody/history";
import type { HistoryRow } from "./dossier";

export type ReplayedHistory = Replay<Happening<HistoryRow>>;

export function replayHistory(history: HistoryRow[]): ReplayedHistory {
  return replayCustody(history.map(row => happeningOf(row, row.moveNumber, row.creates)));
}
