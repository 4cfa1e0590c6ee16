import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { updateProfile } from "../../stores/session";

export function OnboardingScreen() {
  return <Screen title="Welcome" onBack={null} footer={<Button label="Skip" onPress={() => updateProfile({ onboardingDone: true })} />} />;
}
