import { ExportScreen } from "../../scenes/portability/ExportScreen";
import { ImportScreen } from "../../scenes/portability/ImportScreen";
import { SummaryScreen } from "../../scenes/portability/SummaryScreen";

export const portabilityRoutes = [
  { name: "Import", component: ImportScreen },
  { name: "Export", component: ExportScreen },
  { name: "Summary", component: SummaryScreen },
];
