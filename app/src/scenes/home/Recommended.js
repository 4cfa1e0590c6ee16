import { Section } from "../../components/Card";
import { Suggestions } from "../../components/Suggestions";

export function Recommended() {
  return (
    <Section title="Recommended for you">
      <Suggestions />
    </Section>
  );
}
