// A stand-in for expo-audio, after its AudioPlayer and AudioStatus types. A test drives a player with `report(status)`.
import { useEffect, useState } from "react";

export const players = [];
export const setAudioModeAsync = jest.fn(async () => {});

function createPlayer(source) {
  const listeners = new Set();
  const player = {
    source,
    status: { currentTime: 0, duration: 0, playing: false },
    get currentTime() {
      return player.status.currentTime;
    },
    report({ error = null, didJustFinish = false, ...changes }) {
      player.status = { ...player.status, ...changes };
      for (const listener of listeners) listener({ ...player.status, error, didJustFinish });
    },
    addListener(event, listener) {
      if (event === "playbackStatusUpdate") listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    play: () => player.report({ playing: true }),
    pause: () => player.report({ playing: false }),
    seekTo: async (currentTime) => player.report({ currentTime }),
    setActiveForLockScreen: jest.fn(),
  };
  players.push(player);
  return player;
}

export const useAudioPlayer = (source) => useState(() => createPlayer(source))[0];

export function useAudioPlayerStatus(player) {
  const [status, setStatus] = useState(player.status);
  useEffect(() => player.addListener("playbackStatusUpdate", setStatus).remove, [player]);
  return status;
}
