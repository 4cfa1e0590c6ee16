import { loadStarterLibrary } from "./publish.js";
import { routes } from "./routes.js";

export const content = { routes, start: loadStarterLibrary };
