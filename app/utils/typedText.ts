import { WebUrl } from '@tryon/contract';

/** Where each script's 0 lies: Arabic, Persian, Devanagari, full-width and Latin. */
const ZEROS = [0x660, 0x6f0, 0x966, 0xff10, 0x30];

/** The digits of a code, from any keypad, without the spaces that mail puts between them. */
export function digitsOf(text: string): string {
  const digit = (sign: string): number | undefined =>
    ZEROS.map((zero) => sign.charCodeAt(0) - zero).find((value) => value >= 0 && value <= 9);
  return [...text].map(digit).join('');
}

/** Shop apps share a sentence with the link inside it; the server picks the link out. */
export function holdsWebLink(text: string): boolean {
  return WebUrl.safeParse(/https?:\/\/\S+/i.exec(text)?.[0]).success;
}

/** Ignores case and accents, which differ between keyboards. */
export function sameWord(typed: string, word: string): boolean {
  const plain = (text: string): string =>
    text
      .trim()
      .toUpperCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '');
  return plain(typed) === plain(word);
}
