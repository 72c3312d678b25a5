import { setImmediate as settle } from "node:timers/promises";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(),
}));

function startApp() {
  jest.resetModules();
  const audio = jest.requireMock("expo-audio");
  const speaker = jest.fn();

  audio.createAudioPlayer.mockImplementation(() => {
    let isAtEnd = false;

    return {
      async seekTo() {
        isAtEnd = false;
      },
      play() {
        if (!isAtEnd) speaker();
        isAtEnd = true;
      },
    };
  });

  return { audio, speaker, playSound: jest.requireActual("./sounds").playSound };
}

it("leaves the phone's audio alone until the first scan", () => {
  const { audio } = startApp();

  expect(audio.setAudioModeAsync).not.toHaveBeenCalled();
});

it("beeps for each scan in a row", async () => {
  const { speaker, playSound } = startApp();

  for (let scan = 0; scan < 3; scan++) {
    playSound("added");
    await settle();
  }

  expect(speaker).toHaveBeenCalledTimes(3);
});

it("sounds with the silent switch on, over the keeper's music", async () => {
  const { audio, playSound } = startApp();

  playSound("unexpected");
  await settle();

  expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });
});

it("beeps again after a phone call kept it from starting", async () => {
  const { audio, speaker, playSound } = startApp();
  audio.setAudioModeAsync.mockRejectedValueOnce(new Error("The audio session is busy"));

  playSound("invalid");
  await settle();
  playSound("invalid");
  await settle();

  expect(speaker).toHaveBeenCalledTimes(1);
});
