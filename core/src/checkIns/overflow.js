// An imported check-in may hold more than the form allows. Read and write tags and notes through these, and nothing is cut.
import { countCharacters, firstCharacters } from "../input.js";
import { CHECK_IN_LIMITS } from "../records/checkIn.js";
import { uniqueTags } from "./vocabulary.js";

export const tagsOf = ({ tags, imported }) => (imported?.activities?.length ? [...tags, ...imported.activities] : tags);

export const noteOf = ({ note, imported }) => imported?.note ?? note ?? null;

/** The `tags`, `note` and `imported` fields that hold all of these tags and this note. */
export function fitToCheckIn({ tags: allTags, note: wholeNote, imported }) {
  const unique = uniqueTags(allTags);
  const tags = unique.filter((tag) => countCharacters(tag) <= CHECK_IN_LIMITS.tagLength).slice(0, CHECK_IN_LIMITS.tags);
  const activities = unique.filter((tag) => !tags.includes(tag));
  const note = wholeNote ? firstCharacters(wholeNote, CHECK_IN_LIMITS.note) : null;
  const longNote = note && note !== wholeNote ? wholeNote : null;
  if (!imported && activities.length === 0 && !longNote) return { tags, note };
  return { tags, note, imported: { moodName: null, ...imported, activities, note: longNote } };
}
