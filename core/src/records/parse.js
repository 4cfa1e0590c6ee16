import { z } from "zod";
import { DAY_MS } from "../days.js";
import { InputError, instantSchema, parseInput, uuidSchema } from "../input.js";
import { RECORD_TYPES, isRecordType } from "./types.js";

export const SYNC_BATCH_SIZE = 500;
export const SYNC_BODY_BYTES = 4_500_000;

// Each change is parsed on its own, so that one bad record never blocks the others.
export const syncPushSchema = z.object({
  changes: z
    .array(z.unknown())
    .max(SYNC_BATCH_SIZE, `Send at most ${SYNC_BATCH_SIZE} changes at a time`)
    .pipe(z.array(z.object({ type: z.string().max(64), record: z.unknown() }))),
});

const stampsSchema = z.object({ updatedAt: instantSchema.nullish(), deletedAt: instantSchema.nullish() });

function tombstoneId({ schema, idOf, idSchema = uuidSchema }, input) {
  const whole = idOf && schema.safeParse(input).data;
  return whole ? idOf(whole) : parseInput(z.object({ id: idSchema }), input).id;
}

/** A record as it is stored: checked, with defaults filled in. A deleted one keeps no content. */
export function parseRecord(type, input, now) {
  if (!isRecordType(type)) throw new InputError(`type: Must be one of ${Object.keys(RECORD_TYPES).join(", ")}`, "type");
  const definition = RECORD_TYPES[type];
  const stamps = parseInput(stampsSchema, input);
  const updatedAt = stamps.updatedAt ?? new Date(now).toISOString();
  if (stamps.deletedAt) return { id: tombstoneId(definition, input), updatedAt, deletedAt: stamps.deletedAt };

  const fields = parseInput(definition.schema, input);
  // A day's allowance covers a clock that was set by hand in the wrong time zone.
  if (Date.parse(fields.createdAt) > now + DAY_MS) throw new InputError("createdAt: That date is in the future", "createdAt");
  return { id: definition.idOf?.(fields) ?? fields.id, ...fields, updatedAt, deletedAt: null };
}
