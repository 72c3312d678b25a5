import { Mutex } from "async-mutex";
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import added from "../../assets/sounds/added.wav";
import duplicate from "../../assets/sounds/duplicate.wav";
import invalid from "../../assets/sounds/invalid.wav";
import unexpected from "../../assets/sounds/unexpected.wav";
import { ignore } from "../lib/errors";
import type { Sound } from "./device";

type Players = Record<Sound, AudioPlayer>;

// Made at the first scan, so that a start in the background leaves the phone's audio alone.
let players: Players | undefined;
const mutex = new Mutex();

async function createPlayers(): Promise<Players> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });

  // Otherwise iOS closes its audio session after each sound, and has to reopen it for the next.
  const options = { keepAudioSessionActive: true };

  return {
    added: createAudioPlayer(added, options),
    unexpected: createAudioPlayer(unexpected, options),
    duplicate: createAudioPlayer(duplicate, options),
    invalid: createAudioPlayer(invalid, options),
  };
}

async function play(sound: Sound): Promise<void> {
  const ready = await mutex.runExclusive(async () => (players ??= await createPlayers()));
  const player = ready[sound];

  // A player stays at the end of its sound. Without tolerances of 0, iOS may land anywhere.
  await player.seekTo(0, 0, 0);
  player.play();
}

export function playSound(sound: Sound): void {
  play(sound).catch(ignore);
}
