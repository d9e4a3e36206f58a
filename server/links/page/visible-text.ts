import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { plainDigits } from '../money';

/** A page's text as a reader sees it, one block to a line, with the way back to the elements. */
export interface VisibleText {
  text: string;
  elementAt(offset: number): Element;
  offsetOf(element: Element): number | undefined;
}

const UNSEEN_TAGS = new Set(['head', 'script', 'style', 'noscript', 'template', 'svg', 'select', 'textarea', 'iframe']);
// prettier-ignore
const INLINE_TAGS = new Set([
  'a', 'abbr', 'b', 'bdi', 'big', 'data', 'em', 'font', 'i', 'label', 'link', 'meta', 'small', 'span', 'strong', 'sub', 'sup', 'u',
]);

const isHidden = ({ name, attribs }: Element): boolean =>
  UNSEEN_TAGS.has(name) ||
  (name !== 'body' &&
    name !== 'html' &&
    ('hidden' in attribs ||
      /display:\s*none/i.test(attribs.style ?? '') ||
      /(^|\s)([a-z]+-hidden|hidden|hide)(\s|$)/.test(
        attribs.class?.replace(/overflow-hidden|visually-hidden/g, '') ?? '',
      )));

/** Where two elements meet digit to digit, the second is raised cents or another number. */
function joint(before: string, after: string): string {
  if (!/\d$/.test(before) || !/^\d/.test(after)) return '';
  if (!/^\d\d(?![\d.,])/.test(after) || /[.,]\d\d$/.test(before)) return '\n';
  return /\.\d{3}$/.test(before) ? ',' : '.';
}

export function visibleText(root: AnyNode[]): VisibleText {
  const pieces: string[] = [];
  const runs: { start: number; element: Element }[] = [];
  const offsets = new Map<Element, number>();
  let length = 0;

  const append = (piece: string): void => {
    const fresh = /^\s/.test(piece) && /\s$/.test(pieces.at(-1) ?? ' ') && piece !== '\n' ? piece.slice(1) : piece;
    if (!fresh || (fresh === '\n' && pieces.at(-1) === '\n')) return;
    pieces.push(fresh);
    length += fresh.length;
  };

  const visit = (node: AnyNode): void => {
    if (isText(node) && node.parent && isTag(node.parent)) {
      const piece = plainDigits(node.data);
      append(joint(pieces.at(-1) ?? '', piece));
      if (piece.trim()) runs.push({ start: length, element: node.parent });
      append(piece);
    }
    if (!isTag(node) || isHidden(node)) return;
    const edge = INLINE_TAGS.has(node.name) ? '' : '\n';
    append(edge);
    offsets.set(node, length);
    node.children.forEach(visit);
    append(edge);
  };
  root.forEach(visit);

  return {
    text: pieces.join(''),
    elementAt: (offset) => (runs.findLast(({ start }) => start <= offset) ?? runs[0]).element,
    offsetOf: (element) => offsets.get(element),
  };
}
