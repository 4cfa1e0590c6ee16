import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useLeave } from "../../components/useLeave";
import { showFailure } from "../../services/toast";
import { updateProfile, useUser } from "../../stores/session";
import { ConcernChoices } from "./ConcernChoices";

export function ConcernsScreen() {
  const leave = useLeave();
  return (
    <Screen title="What brings you here" footer={<Button label="Done" onPress={leave} />}>
      <Text>Choose any that fit. They shape what we suggest.</Text>
      <ConcernChoices value={useUser().concerns} onChange={(concerns) => updateProfile({ concerns }).catch(showFailure)} />
    </Screen>
  );
}
