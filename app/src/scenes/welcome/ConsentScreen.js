import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Option } from "../../components/Choices";
import { ErrorNotice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useAction } from "../../components/useAction";
import { giveConsent, signOut } from "../../stores/session";

export function ConsentScreen({ navigation }) {
  const [adult, setAdult] = useState(false);
  const [agreed, setAgreed] = useState(false);
  const consent = useAction(giveConsent);
  return (
    <Screen
      title="Before you start"
      onBack={signOut}
      footer={<Button label="Continue" disabled={!adult || !agreed} busy={consent.busy} onPress={consent.run} />}
    >
      <Text>
        Your check-ins, notes and answers are health data. They are kept on this device and in your account, so that you don't lose them. There are no
        ads or trackers, and you can export or delete everything whenever you like.
      </Text>
      <Text>This is a self-help app. It isn't medical care, and it can't respond to an emergency.</Text>
      <View className="gap-2">
        <Option label="I am 18 or over" selected={adult} onPress={() => setAdult(!adult)} />
        <Option label="I agree to my health data being stored" selected={agreed} onPress={() => setAgreed(!agreed)} />
      </View>
      <ErrorNotice error={consent.error} />
      <View className="flex-row flex-wrap justify-center">
        <Button label="Privacy" variant="text" onPress={() => navigation.navigate("Privacy")} />
        <Button label="Terms" variant="text" onPress={() => navigation.navigate("Terms")} />
      </View>
    </Screen>
  );
}
