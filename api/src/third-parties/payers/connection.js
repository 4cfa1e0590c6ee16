// CAQH CORE connectivity rule 2.2.0, real time, with the MIME multipart envelope.
import { randomUUID } from "node:crypto";

/** The rule gives a payer 20 seconds. */
export const PAYER_TIMEOUT_MS = 25_000;
const MAX_REPLY_BYTES = 1_000_000;

async function readForm(response) {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of response.body) {
    bytes += chunk.length;
    if (bytes > MAX_REPLY_BYTES) throw new Error("The reply is too large");
    chunks.push(chunk);
  }
  const form = await new Response(Buffer.concat(chunks), { headers: response.headers }).formData();
  // A part with a file name arrives as a file.
  return Object.fromEntries(await Promise.all([...form].map(async ([name, part]) => [name, typeof part === "string" ? part : await part.text()])));
}

/** Sends a 270, and gives `{ reply }`, or `{ fault }` if the payer turned us away, or `{}` if it is down. Throws when the call fails. */
export async function exchange({ url, username, password, senderId, receiverId }, inquiry, { now, signal }) {
  const fields = {
    PayloadType: "X12_270_Request_005010X279A1",
    ProcessingMode: "RealTime",
    PayloadID: randomUUID(),
    TimeStamp: new Date(now).toISOString().replace(/\.\d+/, ""),
    UserName: username,
    Password: password,
    SenderID: senderId,
    ReceiverID: receiverId,
    CORERuleVersion: "2.2.0",
    Payload: inquiry,
  };
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);

  // Following a redirect would hand the password and the member's details to another address.
  const response = await fetch(url, { method: "POST", body, redirect: "manual", signal });
  if (!response.ok) {
    await response.body?.cancel();
    return response.status >= 500 || response.status === 429 ? {} : { fault: `HTTP ${response.status}` };
  }
  const { PayloadType = "", Payload = "", ErrorCode = "" } = await readForm(response);
  if (PayloadType.startsWith("X12_271_")) return { reply: Payload };
  // ErrorMessage is left out, as it may quote the inquiry.
  return { fault: `${PayloadType} ${ErrorCode}`.trim().slice(0, 80) || "empty envelope" };
}
