import { requireOptionalNativeModule } from "expo";
import { createLocalBinding } from "./localBinding";

/** What this build can buy through. A release build never has the local version, whatever server it talks to. */
export const bindingsFor = (userId) => [requireOptionalNativeModule("WellnessBilling"), __DEV__ && createLocalBinding(userId)].filter(Boolean);
