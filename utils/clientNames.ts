import { foldText } from '@/utils/text';

const WORD_SEPARATORS = /[\s'’._,-]+/g;
/** Unicode gives these letters no decomposition, so `foldText` leaves them as they are. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The words of `text` without case, accents and punctuation, separated by one space. */
export function normalizeWords(text: string): string {
  return foldText(text)
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}
