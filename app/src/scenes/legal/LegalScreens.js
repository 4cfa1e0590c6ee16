import { View } from "react-native";
import { Card, Section } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { PRIVACY } from "./privacy";
import { TERMS } from "./terms";

function Paragraph({ label, text }) {
  return (
    <View>
      {Boolean(label) && <Text weight="semibold">{label}</Text>}
      <Text selectable>{text}</Text>
    </View>
  );
}

function LegalPage({ title, summary, sections }) {
  return (
    <Screen title={title}>
      <Card surface="info">
        <Text>{summary}</Text>
      </Card>
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          {section.paragraphs.map((paragraph, index) => (
            <Paragraph key={index} {...(typeof paragraph === "string" ? { text: paragraph } : paragraph)} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

export const TermsScreen = () => <LegalPage {...TERMS} />;
export const PrivacyScreen = () => <LegalPage {...PRIVACY} />;
