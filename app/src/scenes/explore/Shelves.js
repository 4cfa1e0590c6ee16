import { CATEGORIES, categoryOf } from "@wellness/core";
import { View } from "react-native";
import { Section } from "../../components/Card";
import { ToolCard } from "../../components/ToolCard";

const SHELF_LENGTH = 3;

function Shelf({ items, ...section }) {
  if (items.length === 0) return null;
  return (
    <Section {...section}>
      {items.slice(0, SHELF_LENGTH).map((item) => (
        <ToolCard key={item.id} item={item} />
      ))}
    </Section>
  );
}

const onePerTechnique = (items) => items.filter((item, index) => items.findIndex(({ technique }) => technique === item.technique) === index);

/** A few items of each category, after some that ask very little. */
export function Shelves({ items, onSeeAll }) {
  const easy = onePerTechnique(items.filter(({ tags, premium }) => tags.includes("easy") && !premium)).slice(0, SHELF_LENGTH);
  const rest = items.filter((item) => !easy.includes(item));
  return (
    <View className="gap-4">
      <Shelf title="For a hard moment" items={easy} />
      {CATEGORIES.map(({ id, label }) => (
        <Shelf
          key={id}
          title={label}
          items={rest.filter((item) => categoryOf(item) === id)}
          action={{ label: "See all", "aria-label": `See all: ${label}`, onPress: () => onSeeAll(id) }}
        />
      ))}
    </View>
  );
}
