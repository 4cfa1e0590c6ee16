// Values that a careless program might send. Each is JSON text, since some are nested too deeply for JSON.stringify.

const TEXTS = [
  ...["", " ", "\0", "\ud800", "a\udc00b", "😀".repeat(30), "a\nb", "%", "'; --", "{a,b}", "\\", "x".repeat(3000), "x".repeat(60_000)],
  ...["__proto__", "constructor", "toString", "null", "-1", "1e99", "99999999999999999999", "0x10", "../..", "a.b.c"],
  ...["00000000-0000-0000-0000-000000000000", "ABCDEFAB-ABCD-4BCD-8BCD-ABCDEFABCDEF", "abcdefab-abcd-4bcd-8bcd-abcdefabcdeg"],
  ...["2026-02-30", "0000-00-00", "9999-12-31", "0000-01-01T00:00:00Z", "1900-01-01T00:00:00Z", "2026-02-30T00:00:00Z"],
  ...["9999-12-31T23:59:59-23:59", "2026-01-01T00:00:00+99:99", "2026-01-01T00:00:00.123456789012Z"],
  ...["0_2026-02-30T00:00:00Z_00000000-0000-0000-0000-000000000000", "1e9_1900-01-01T00:00:00Z_00000000-0000-0000-0000-000000000000"],
];
const OTHERS = [null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, [], [null], ["\0"], [["a"]], {}, { length: 1e9 }];
const DEPTH = 10_000;

/** PostgreSQL can't store the first, and String() and Number() throw on the second. */
export const WORST_JSON = ['"a\\u0000b"', '{"toString":1,"valueOf":1}'];

export const BAD_JSON = [
  ...[...TEXTS, ...OTHERS].map((value) => JSON.stringify(value)),
  "1e999",
  '{"__proto__":{"id":1}}',
  "[".repeat(DEPTH) + "]".repeat(DEPTH),
  '{"a":'.repeat(DEPTH) + "1" + "}".repeat(DEPTH),
];

/** The same for an address, with bytes that are not UTF-8. */
export const BAD_ADDRESS_PARTS = [...TEXTS.map((text) => encodeURIComponent(text.toWellFormed().slice(0, 1000))), "%", "%FF", "%ED%A0%80"];

/** The path of every value within a value, its own included. Of a list, only the first item. */
export function placesIn(value) {
  const entries = typeof value === "object" && value !== null ? Object.entries(Array.isArray(value) ? value.slice(0, 1) : value) : [];
  return [[], ...entries.flatMap(([key, inner]) => placesIn(inner).map((place) => [key, ...place]))];
}

const GAP = "<gap>";

const withGap = (value, [key, ...rest]) =>
  key === undefined ? GAP : Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: withGap(value[key], rest) });

/** The value as JSON text, with other JSON text at one place in it. */
export const spoil = (value, place, json) => JSON.stringify(withGap(value, place)).replace(`"${GAP}"`, () => json);
