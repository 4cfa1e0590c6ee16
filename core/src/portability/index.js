export { createArchive, withDeviceRecords } from "./archive.js";
export { DateOrderError } from "./dates.js";
export { IMPORT_LIMITS, requireImportSize } from "./limits.js";
export { writeCheckInsCsv } from "./ownCsv.js";
export { changesForImport, changesForUndo, planImport, receiptFor } from "./plan.js";
export { decodeImportFile, readImportFile, readMoodFile } from "./readFile.js";
export { summarizePeriod } from "./summary.js";
