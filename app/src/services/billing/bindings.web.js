import { createLocalBinding } from "./localBinding";

/** A browser has no store, so it can buy only from a demo server. */
export const bindingsFor = (userId) => [createLocalBinding(userId)];
