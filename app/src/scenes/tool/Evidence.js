import { techniqueLabel } from "@wellness/core";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { Unreviewed } from "../../components/Unreviewed";

export function Evidence({ item }) {
  return (
    <Card surface="tint">
      <Text weight="semibold">{techniqueLabel(item.technique)}: what is known</Text>
      <Text variant="caption">{item.evidence}</Text>
      <Text variant="caption" tone="hint">
        Trials test weeks of practice, and this exercise itself has not been in one. The effects of apps tend to be small.
      </Text>
      <Unreviewed />
    </Card>
  );
}
