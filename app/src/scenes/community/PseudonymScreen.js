import { HANDLE_LENGTH, pseudonymSchema } from "@wellness/core";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Option } from "../../components/Choices";
import { Drawing } from "../../components/Drawing";
import { Field, Labelled } from "../../components/Field";
import { ErrorNotice, OfflineBanner } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useForm } from "../../components/useForm";
import { useLeave } from "../../components/useLeave";
import { choosePseudonym, usePseudonym } from "../../stores/community";
import { useOnline } from "../../stores/surroundings";
import { HouseRules } from "./HouseRules";
import { SuspendedNotice } from "./parts/MemberNotices";

export function PseudonymForm({ onSaved }) {
  const current = usePseudonym();
  const online = useOnline();
  const form = useForm(pseudonymSchema, { handle: current?.handle ?? "", acceptedTerms: Boolean(current) }, async (choice) => {
    await choosePseudonym(choice);
    onSaved?.();
  });
  const { acceptedTerms } = form.values;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="section">{current ? "Change your pseudonym" : "Pick a pseudonym"}</Text>
          <Text tone="hint">{current ? "What you've already written will show the new name." : "It's all that other members see of you."}</Text>
        </View>
        <Drawing name="chat" width={88} />
      </View>
      <Field
        label="Pseudonym"
        hint={`${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} characters. Choose one that you use nowhere else.`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.field("handle")}
      />
      {!current && (
        <>
          <HouseRules />
          <Labelled error={form.errors.acceptedTerms}>
            <Option label="I accept the house rules" selected={acceptedTerms} onPress={() => form.set("acceptedTerms", !acceptedTerms)} />
          </Labelled>
        </>
      )}
      <ErrorNotice error={form.error} />
      <Button label={current ? "Save" : "Join the community"} disabled={!online} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function PseudonymScreen() {
  const leave = useLeave();
  return (
    <Screen title="Pseudonym">
      <OfflineBanner>You can choose a pseudonym once you're back online.</OfflineBanner>
      {usePseudonym()?.suspended ? <SuspendedNotice /> : <PseudonymForm onSaved={leave} />}
    </Screen>
  );
}
