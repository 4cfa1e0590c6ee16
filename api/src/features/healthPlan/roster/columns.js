import { InputError } from "@wellness/core/src/input.js";
import { plainCell, readDay, readEndDay, readMemberId, readTwin, readYesOrNo, readZip } from "./cells.js";

const words = (text) => text.split(" ");
const dateHeadings = (stems) =>
  words(stems).flatMap((stem) => ["", "coverage", "plan", "eligibility"].flatMap((lead) => [`${lead}${stem}date`, lead + stem]));

// Headings are compared by their letters and digits alone. Where a file has two for one field, the earlier one here wins.
const COLUMNS = [
  {
    field: "memberId",
    label: "member ID",
    headings: words("memberid membernumber memberno subscriberid subscribernumber uniqueid id"),
    read: readMemberId,
    need: "value",
  },
  { field: "dob", label: "date of birth", headings: words("dateofbirth dob birthdate memberdob birthday born"), read: readDay, need: "value" },
  { field: "zip", label: "ZIP code", headings: words("zip zipcode zip5 memberzip postalcode"), read: readZip, need: "column" },
  { field: "startsOn", label: "start date", headings: dateHeadings("start effective eff begin"), read: readDay },
  { field: "endsOn", label: "end date", headings: dateHeadings("end term termination expiration"), read: readEndDay },
  { field: "therapyInNetwork", label: "therapy network", headings: words("therapyinnetwork"), read: readYesOrNo },
  { field: "twin", label: "person", headings: words("personcode firstname memberfirstname"), read: readTwin },
];

const headingOf = (cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, "");

/** What a row would mean as the header: the `columns` found, the labels of those `missing`, and the headings `ignored`. */
export function readHeader(cells) {
  const headings = cells.map(headingOf);
  const located = COLUMNS.map((column) => ({ ...column, index: headings.indexOf(column.headings.find((known) => headings.includes(known))) }));
  const columns = located.filter(({ index }) => index >= 0);
  return {
    columns,
    width: cells.length,
    missing: located.filter(({ index, need }) => need && index < 0).map(({ label }) => label),
    doubled: columns.filter(({ index }) => headings.lastIndexOf(headings[index]) !== index).map(({ label }) => label),
    ignored: cells.filter((_, index) => headings[index] && !columns.some((column) => column.index === index)).map((cell) => cell.trim()),
    /** Files that were joined together repeat their header. */
    isRepeatedBy: (row) => columns.every(({ index }) => headingOf(row[index] ?? "") === headings[index]),
  };
}

export function readMember({ columns, width }, cells, options) {
  if (cells.slice(width).some((cell) => cell.trim())) throw new InputError("it has more cells than the header has columns");
  const member = {};
  for (const { field, label, index, read, need } of columns) {
    const text = plainCell(cells[index]);
    if (!text && need === "value") throw new InputError(`the ${label} is missing`);
    try {
      if (text) member[field] = read(text, options);
    } catch (error) {
      throw new InputError(`the ${label} ${error.message}`);
    }
  }
  return member;
}
