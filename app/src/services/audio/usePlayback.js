import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect, useEffectEvent, useState } from "react";

const LOAD_TIMEOUT_MS = 10_000;
// Lock-screen controls need doNotMix, and without those controls Android ends background audio after about three minutes.
const AUDIO_MODE = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: "doNotMix" };
// The title could give away how someone feels.
const ON_THE_LOCK_SCREEN = { title: "Meditation", artist: "Wellness" };

/**
 * Plays a source once it has loaded, from `startAt` seconds, while `active`. The position is the player's own, so it stays right in the
 * background. `onError(position)` is called when playing fails or loading takes too long.
 */
export function usePlayback(source, { startAt, active, onEnd, onError }) {
  const player = useAudioPlayer(source);
  const { currentTime, duration, playing } = useAudioPlayerStatus(player);
  const [started, setStarted] = useState(false);
  const loaded = duration > 0;

  const fail = useEffectEvent(() => onError(started ? currentTime : startAt));
  const end = useEffectEvent(onEnd);

  // Listened for, not read from the status: each is reported once, and a later status may replace it before any render.
  useEffect(() => {
    const subscription = player.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => (error ? fail() : didJustFinish && end()));
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    if (!active) return player.pause();
    if (started) return;
    if (!loaded) {
      const timer = setTimeout(() => fail(), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    let wanted = true;
    async function start() {
      await Promise.all([setAudioModeAsync(AUDIO_MODE), startAt > 0 && player.seekTo(startAt)]);
      if (!wanted) return;
      player.setActiveForLockScreen(true, ON_THE_LOCK_SCREEN);
      player.play();
      setStarted(true);
    }
    start().catch(() => wanted && fail());
    return () => void (wanted = false);
  }, [player, active, loaded, started, startAt]);

  return {
    ready: started,
    playing,
    position: currentTime,
    duration,
    toggle: () => (playing ? player.pause() : player.play()),
    skip: (seconds) => player.seekTo(Math.min(duration, Math.max(0, player.currentTime + seconds))).catch(() => onError(currentTime)),
  };
}
