import { LinkifyIt } from 'linkify-it';
import { webAddress } from './text';

const links = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false });

/** The link in what a shopper pasted: a bare address, or a sentence from a shop's share button. */
export function linkIn(pasted: string): string | undefined {
  const text = pasted.trim();
  if (/^https?:\/\/[!-~]+$/i.test(text)) return webAddress(text);
  // Chinese and Japanese put no space around a link.
  const found = links.match(text.replace(/https?:\/\//i, ' $&').replace(/[，。！？、（）「」【】]/g, ' ')) ?? [];
  const explicit = found.find(({ schema }) => /^https?:$/.test(schema));
  const bare = found.find(({ schema }) => schema === '');
  return webAddress(explicit?.raw ?? (bare && `https://${bare.raw}`));
}
