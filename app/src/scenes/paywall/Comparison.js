import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";

// A row without `free` is the same on both sides.
const ROWS = [
  { name: "Check-ins, patterns and assessments" },
  { name: "Goals, community and crisis help" },
  { name: "Tools and meditations", free: "Many", premium: "All" },
  { name: "Guided journeys", free: "Some", premium: "All" },
];

function Cell({ word, isPremium }) {
  return (
    <View className={`min-w-[72px] basis-1/4 items-center justify-center py-2 ${isPremium ? "bg-info" : ""}`}>
      {word ? (
        <Text variant="caption" weight={isPremium ? "bold" : "semibold"} tone={isPremium ? "ink" : "hint"} className="max-w-full text-center">
          {word}
        </Text>
      ) : (
        <Icon as={Check} tone="soft" />
      )}
    </View>
  );
}

function Line({ name, free, premium, className = "", ...props }) {
  return (
    <View className={`flex-row ${className}`} {...props}>
      <Text variant="caption" className="flex-1 self-center py-2 pl-4">
        {name}
      </Text>
      <Cell word={free} />
      <Cell word={premium} isPremium />
    </View>
  );
}

/** Phones have no table role, so each row is read out as one sentence. */
export function Comparison() {
  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      <Line aria-hidden free="Free" premium="Premium" />
      {ROWS.map((row) => (
        <Line
          key={row.name}
          accessible
          role="img"
          aria-label={row.free ? `${row.name}: ${row.free} are free, ${row.premium} with Premium` : `${row.name}: always free`}
          className="border-t border-line"
          {...row}
        />
      ))}
    </View>
  );
}
