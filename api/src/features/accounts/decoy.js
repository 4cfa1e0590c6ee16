import { hash } from "@node-rs/argon2";
import { randomToken } from "../../secrets.js";

let made;

/** The hash of a password that nobody knows. */
export const decoyHash = () => (made ??= hash(randomToken()));
