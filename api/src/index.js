export { startServer } from "./server.js";
export { readPayerReply } from "./third-parties/payers/reply.js";
