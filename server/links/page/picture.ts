import type { CheerioAPI } from 'cheerio';
import type { Element } from 'domhandler';
import { webAddress } from '../text';
import { likeness } from './heading';

const MIN_USEFUL_WIDTH = 500;
const MIN_ALT_LIKENESS = 0.6;
// "logo" inside a longer name is usually a logo T-shirt.
const NOT_A_PRODUCT = /^([a-z]+[-_])?logo[-_\d]*\.|sprite|placeholder|favicon|\.svg$|\.gif$/i;
const LARGE_VERSION = /^data-.*(zoom|hi-?res|large|full)/;

const isDecoration = (address: string): boolean =>
  NOT_A_PRODUCT.test(new URL(address).pathname.split('/').at(-1) ?? '');

function isThumbnail(address: string): boolean {
  const width = /[?&](?:w|wid|sw|(?:im)?width)=(\d+)/i.exec(address)?.[1];
  return Number(width) < MIN_USEFUL_WIDTH || /thumb|[-_,](xs|small|mini)\./i.test(address);
}

/** The first of the markup's pictures that is fit to try on. */
export function bestPicture(addresses: string[]): string | undefined {
  const pictures = addresses.filter((address) => !isDecoration(address));
  return pictures.find((address) => !isThumbnail(address)) ?? pictures[0];
}

const widestIn = (sourceSet = ''): string | undefined =>
  [...sourceSet.matchAll(/(?:^|,)\s*(\S+)\s+([\d.]+)[wx]/g)].sort((a, b) => Number(b[2]) - Number(a[2]))[0]?.[1];

function sourceOf({ attribs }: Element, pageUrl: string): string | undefined {
  const large = Object.entries(attribs).filter(([name, value]) => LARGE_VERSION.test(name) && value.includes('/'));
  return [...large.map(([, value]) => value), attribs['data-src'], widestIn(attribs.srcset), attribs.src]
    .map((written) => webAddress(written, pageUrl))
    .find((address) => address && !isDecoration(address));
}

/** For a page with no markup: a picture that is captioned with the product's name, or that can be zoomed. */
export function pictureInPage($: CheerioAPI, title: string, pageUrl: string): string | undefined {
  const scored = $('img')
    .toArray()
    .flatMap((image) => {
      const { alt = '', title: caption = '', width } = image.attribs;
      const named = Math.max(likeness(alt, title), likeness(caption, title)) >= MIN_ALT_LIKENESS;
      const zooms = Object.keys(image.attribs).some((name) => LARGE_VERSION.test(name));
      const address = sourceOf(image, pageUrl);
      if (!address || !(named || zooms)) return [];
      return {
        address,
        score: 2 * Number(named) + Number(zooms) - Number(Number(width) < 150 || isThumbnail(address)),
      };
    });
  return scored.sort((a, b) => b.score - a.score)[0]?.address;
}
