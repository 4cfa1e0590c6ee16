import { BlockedScreen } from "../../scenes/community/BlockedScreen";
import { BoardScreen } from "../../scenes/community/boards/BoardScreen";
import { NewPostScreen } from "../../scenes/community/boards/NewPostScreen";
import { PostScreen } from "../../scenes/community/boards/PostScreen";
import { ChatScreen } from "../../scenes/community/chat/ChatScreen";
import { HouseRulesScreen } from "../../scenes/community/HouseRules";
import { ModerationScreen } from "../../scenes/community/moderation/ModerationScreen";
import { PseudonymScreen } from "../../scenes/community/PseudonymScreen";

export const communityRoutes = [
  { name: "Pseudonym", component: PseudonymScreen },
  { name: "HouseRules", component: HouseRulesScreen },
  { name: "Blocked", component: BlockedScreen },
  { name: "Board", component: BoardScreen },
  { name: "NewPost", component: NewPostScreen },
  { name: "Post", component: PostScreen },
  { name: "Chat", component: ChatScreen },
  { name: "Moderation", component: ModerationScreen },
];
