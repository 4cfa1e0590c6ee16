import { useColorScheme } from "react-native";
import { DARK, LIGHT } from "./tokens";

/** The palette in use, for drawings and icons, which take no class names. */
export const useColours = () => (useColorScheme() === "dark" ? DARK : LIGHT);
