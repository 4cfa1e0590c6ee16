/**
 * One regular expression for many phrases, matching whole words in the output of `plainWords`.
 * A phrase is a regular expression in which ` ~ ` stands for up to three words of the same sentence.
 */
export const anyPhrase = (phrases, flags) =>
  new RegExp(
    ` (?:${phrases
      .join("|")
      .replaceAll(" ~ ", "(?: [a-z0-9,]{1,20}){0,3} ")
      .replace(/\((?!\?)/g, "(?:")})(?= )`,
    flags,
  );

/** Follows a phrase that counts only where its clause ends: "I want to disappear", but not "disappear into a book". */
export const AND_NO_MORE =
  "(?= (?:[.,]|and|but|or|so(?! early)|because|if|when|since|i|im|ive|its|anymore|again|now|today|tonight|tomorrow|soon|forever|lately|sometimes|most|every|at all|for good|right now|this time|these days|like this|anyway|too|though|either|last|all the time|a lot|once and for all|this (?:week|weekend|year)|on (?:mon|tues|wednes|thurs|fri|satur|sun)day) )";

export const wordsIn = (text) => text.trim().split(/\s+/);
