import { z } from "zod";
import { boardRoutes } from "./boardRoutes.js";
import { attachChat } from "./chat/index.js";
import { memberRoutes } from "./memberRoutes.js";
import { moderationRoutes } from "./moderationRoutes.js";
import { eraseData, exportData } from "./personalData.js";

export const community = {
  settings: { SUPPORT_CONTACT: z.string().trim().max(200).optional() },
  start({ demo, settings, log }) {
    if (!demo && !settings.SUPPORT_CONTACT) log.warn("SUPPORT_CONTACT is not set. Both app stores require published contact details.");
  },
  routes: [...memberRoutes, ...boardRoutes, ...moderationRoutes],
  attach: attachChat,
  exportData,
  eraseData,
};
