import { SUSPENDED_NOTICE } from "@wellness/core";
import EyeOff from "lucide-react-native/icons/eye-off";
import { HelpCard } from "../../../components/HelpCard";
import { Notice } from "../../../components/Notice";
import { showFailure } from "../../../services/toast";
import { dismissNotice, useCommunity, usePseudonym } from "../../../stores/community";

const WHY = {
  reports: "Several members reported it, so it's hidden until a moderator has looked.",
  moderator: "A moderator hid it.",
};

export function SuspendedNotice() {
  if (!usePseudonym()?.suspended) return null;
  return <Notice title="You can't post for now">{SUSPENDED_NOTICE}</Notice>;
}

/** Tells the member of their hidden items, and of a suspension. */
export function MemberNotices() {
  const notices = useCommunity((state) => state.notices);
  return (
    <>
      {notices.some(({ harm }) => harm) && <HelpCard title="Someone is worried about you" />}
      {notices.map(({ id, targetType, excerpt, hiddenBy }) => (
        <Notice
          key={id}
          icon={EyeOff}
          title={`Your ${targetType} ${hiddenBy ? "is hidden" : "is back"}`}
          action={{ label: "Got it", onPress: () => dismissNotice(id).catch(showFailure) }}
        >
          {`“${excerpt}” ${WHY[hiddenBy] ?? "It was hidden for a while, and a moderator has restored it."}`}
        </Notice>
      ))}
      <SuspendedNotice />
    </>
  );
}
