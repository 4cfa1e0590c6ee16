import { useUser } from "../../../stores/session";

export const useIsModerator = () => Boolean(useUser()?.roles.includes("moderator"));
