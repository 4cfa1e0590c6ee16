import { MOODS } from "@wellness/core";
import { View } from "react-native";
import { LIGHT, MOOD_COLOURS } from "../theme/tokens";
import { Face } from "./Face";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** The five faces. `value` is the chosen mood, or null. */
export function MoodPicker({ label, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
      {MOODS.map(({ value: mood, word }) => {
        const { fill, line } = MOOD_COLOURS[mood];
        const chosen = mood === value;
        return (
          <Tap
            key={mood}
            role="radio"
            aria-label={`${word}, ${mood} of 5`}
            aria-checked={chosen}
            onPress={() => onChange(mood)}
            className="min-h-[70px] grow basis-11 items-center gap-1 rounded-tile border-2 pb-1.5 pt-2"
            style={{ backgroundColor: fill, borderColor: chosen ? line : fill, transform: [{ scale: value && !chosen ? 0.92 : 1 }] }}
          >
            <Face mood={mood} size={38} />
            <Text variant="label" weight={chosen ? "bold" : "semibold"} className="text-center" style={{ color: LIGHT.ink }}>
              {word}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
