import { foldForSearch } from '../../domain/text';

/** Words that a bank adds to a description, and that say nothing about the payee. */
// prettier-ignore
const NOISE_WORDS = new Set([
  'ach', 'and', 'authorized', 'card', 'check', 'checkcard', 'cheque', 'co', 'com', 'credit', 'debit', 'des', 'eftpos',
  'id', 'inc', 'llc', 'ltd', 'of', 'on', 'online', 'payment', 'pos', 'ppd', 'purchase', 'recurring', 'ref', 'sq', 'the',
  'to', 'tst', 'web', 'www',
]);
const MIN_ABBREVIATION_LENGTH = 3;
/** A shorter word can be inside an unrelated one by chance. */
const MIN_DISTINCTIVE_LENGTH = 5;

/** Returns the folded words of a payee name or bank description, without numbers and noise words. */
export function getPayeeWords(name: string): string[] {
  const words =
    foldForSearch(name)
      .replace(/['&]/g, '')
      .match(/\p{L}{2,}/gu) ?? [];
  return words.filter((word) => !NOISE_WORDS.has(word));
}

/** True for a prefix (`pharm`), and for a vowelless contraction (`mkt`) of word. */
function isAbbreviation(shortWord: string, word: string): boolean {
  if (shortWord.length < MIN_ABBREVIATION_LENGTH || !word.startsWith(shortWord.charAt(0))) return false;
  if (word.startsWith(shortWord)) return true;
  if (/.[aeiou]/.test(shortWord)) return false;
  let matchedLength = 0;
  for (const letter of word) {
    if (letter === shortWord[matchedLength]) matchedLength++;
  }
  return matchedLength === shortWord.length;
}

/** Returns whether words has each of searchedWords, in full or abbreviated. */
export function containsAllWords(words: readonly string[], searchedWords: readonly string[]): boolean {
  const joinedWords = words.join('');
  return searchedWords.every(
    (searched) =>
      (searched.length >= MIN_DISTINCTIVE_LENGTH && joinedWords.includes(searched)) ||
      words.some((word) => word === searched || isAbbreviation(word, searched)),
  );
}

/** Returns whether one name contains every word of the other, so `Oak Pharmacy` is not similar to `Pine Pharmacy`. */
export function arePayeesSimilar(left: readonly string[], right: readonly string[]): boolean {
  if (left.length === 0 || right.length === 0) return false;
  return containsAllWords(left, right) || containsAllWords(right, left);
}
