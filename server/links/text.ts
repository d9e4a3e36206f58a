import { WebUrl } from '@tryon/contract';
import { decodeHTMLStrict } from 'entities';

const MAX_TITLE_LENGTH = 200;

/** One line of plain text from a shop's markup, which often holds entities even inside JSON. */
export function tidyTitle(text: string): string {
  const line = decodeHTMLStrict(text)
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return line.slice(0, MAX_TITLE_LENGTH).replace(/\p{Cs}$/u, '');
}

/** An absolute http(s) address, or undefined. */
export function webAddress(written: string | undefined, base?: string): string | undefined {
  const text = decodeHTMLStrict(written ?? '').trim();
  return text ? WebUrl.safeParse(URL.parse(text, base)?.href).data : undefined;
}
