import type { ResolvedLink } from '@tryon/contract';
import { load, type CheerioAPI } from 'cheerio';
import { decodeBuffer } from 'encoding-sniffer';
import { tidyTitle, webAddress } from '../text';
import type { Claim } from './claim';
import { likeness, nameIn, productHeading } from './heading';
import { jsonLdItems } from './json-ld';
import { microdataItems } from './microdata';
import { openGraphClaim } from './open-graph';
import { bestPicture, pictureInPage } from './picture';
import { choosePrice } from './price';
import { productClaims } from './schema-org';
import { shownPrices } from './shown-prices';
import { visibleText } from './visible-text';

export interface Page {
  url: string;
  bytes: Uint8Array;
  /** From the Content-Type header. */
  charset?: string;
}

// Shops put scripts above the charset tag, so it often comes later than the standard's 1,024 bytes.
const CHARSET_SEARCH_BYTES = 64 * 1024;
const SAME_PRODUCT_LIKENESS = 0.5;
/** Countries' domains that shops anywhere use. */
const WORLDWIDE_DOMAIN = /(?<!\.com)\.(ai|cc|co|eu|io|me|tv)$/;

/** Recommendations carry markup too. Among several products, keeps those that are named like the page. */
function aboutThePage(claims: Claim[], pageTitles: string[]): Claim[] {
  if (new Set(claims.map(({ title }) => title)).size < 2) return claims;
  const fit = ({ title = '' }: Claim): number => Math.max(0, ...pageTitles.map((other) => likeness(title, other)));
  const best = claims.reduce((leader, claim) => (fit(claim) > fit(leader) ? claim : leader));
  return fit(best) < SAME_PRODUCT_LIKENESS ? [] : claims.filter(({ title }) => title === best.title);
}

/** Settles what "$" or "kr" means. */
function shopCountry($: CheerioAPI, url: string): string | undefined {
  const { hostname } = new URL(url);
  const domain = /\.([a-z]{2})$/.exec(hostname)?.[1];
  if (domain && !WORLDWIDE_DOMAIN.test(hostname)) return domain.toUpperCase();
  const language = /^[a-z]{2}(-[a-z]{2}\b)?/i.exec($('html').attr('lang') ?? '')?.[0] ?? 'en';
  return new Intl.Locale(language).maximize().region;
}

/** The product that a shop's page offers, or undefined if the page has no product picture. */
export function readPage({ url, bytes, charset }: Page): ResolvedLink | undefined {
  const encoding = { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8', maxBytes: CHARSET_SEARCH_BYTES };
  const $ = load(decodeBuffer(Buffer.from(bytes), encoding));
  const base = webAddress($('base[href]').attr('href'), url) ?? url;

  const social = openGraphClaim($, base);
  const windowTitle = tidyTitle($('title').first().text());
  const pageTitles = [windowTitle, social.title ?? '', tidyTitle($('h1').first().text())];
  const products = [jsonLdItems($), microdataItems($, windowTitle)].flatMap((items) =>
    aboutThePage(productClaims(items, base), pageTitles),
  );
  const claims = [...products, social];

  const visible = visibleText($.root().children().toArray());
  const titles = [...claims.flatMap(({ title }) => title || []), windowTitle];
  const heading = productHeading($, titles, (element) => visible.offsetOf(element) !== undefined);
  const title = products.find(({ title }) => title)?.title ?? (heading ? nameIn($, heading, windowTitle) : titles[0]);

  const imageUrl = bestPicture(claims.flatMap(({ images }) => images)) ?? pictureInPage($, title, base);
  if (!imageUrl) return undefined;

  const shown = heading ? shownPrices($, visible, heading) : [];
  const price = choosePrice(
    claims.flatMap(({ prices }) => prices),
    shown,
    shopCountry($, url),
  );
  return { title, imageUrl, price: price?.amount ?? null, currency: price?.currency ?? null, productUrl: url };
}
