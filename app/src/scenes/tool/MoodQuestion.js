import { Card } from "../../components/Card";
import { MoodPicker } from "../../components/MoodPicker";
import { Text } from "../../components/Text";

/** A second tap on the chosen face takes the answer back. */
export function MoodQuestion({ question, mood, onMood }) {
  return (
    <Card>
      <Text variant="heading">{question}</Text>
      <MoodPicker label={question} value={mood} onChange={(tapped) => onMood(tapped === mood ? null : tapped)} />
      <Text variant="caption" tone="hint">
        Optional. It shows which tools help you.
      </Text>
    </Card>
  );
}
