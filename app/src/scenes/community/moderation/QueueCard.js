import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ErrorNotice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { useAction } from "../../../components/useAction";
import { api } from "../../../services/api";
import { setSuspended } from "../../../stores/community";
import { HiddenMark, useMomentWords } from "../parts/Byline";

/** "harm, abuse × 2" */
const tally = (reasons) =>
  [...new Set(reasons)]
    .map((reason) => [reason, reasons.filter((each) => each === reason).length])
    .map(([reason, count]) => (count > 1 ? `${reason} × ${count}` : reason))
    .join(", ");

export function QueueCard({ entry, onChanged }) {
  const { targetType, targetId, text, hidden, author, harm, reasons, reportedAt } = entry;
  const { run, busy, error } = useAction((call) => call().then(onChanged));
  const review = (action) => () => run(() => api.post("/moderation/actions", { targetType, targetId, action }));
  return (
    <Card surface={harm ? "amber" : "plain"}>
      <View>
        <Text weight="semibold">Reported for {tally(reasons)}</Text>
        <Text variant="caption" tone="hint">
          A {targetType} by {author.handle} · {useMomentWords(reportedAt)}
        </Text>
      </View>
      <HiddenMark item={entry} />
      <Text>{text}</Text>
      <ErrorNotice error={error} />
      <View className="flex-row flex-wrap gap-2">
        <Button label={hidden ? "Keep hidden" : "Hide"} className="grow" disabled={busy} onPress={review("hide")} />
        <Button
          label={hidden ? "Restore" : "Dismiss"}
          variant="outlined"
          className="grow"
          disabled={busy}
          onPress={review(hidden ? "restore" : "dismiss")}
        />
      </View>
      <Button
        label={`${author.suspended ? "Reinstate" : "Suspend"} ${author.handle}`}
        variant="text"
        className="-my-2"
        disabled={busy}
        onPress={() => run(() => setSuspended(author.handle, !author.suspended, targetId))}
      />
    </Card>
  );
}
