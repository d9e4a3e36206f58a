import { deserialize, serialize } from 'node:v8';
import { type Mask, rasterOf } from './raster';

/** Stores plain objects and typed arrays. */
export interface Packing<Value> {
  pack(value: Value): Uint8Array;
  /** Null for bytes that another version wrote, or that are damaged. */
  unpack(bytes: Uint8Array): Value | null;
}

/** Each run is its length times 256, plus its byte. Masks shrink a hundredfold, and come back far sooner than from zlib. */
interface Runs {
  byteRuns: Uint32Array;
  length: number;
}

const LONGEST_RUN = 2 ** 24 - 1;
const HEAD_START = 4096;

function toRuns(bytes: Uint8Array): Runs | Uint8Array {
  const runs = new Uint32Array(bytes.length >> 3);
  let count = 0;
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    // A picture's pixels give themselves away at once.
    if (count === runs.length || count > HEAD_START + (start >> 2)) return bytes;
    while (end < bytes.length && bytes[end] === bytes[start] && end - start < LONGEST_RUN) end++;
    runs[count++] = (end - start) * 256 + bytes[start];
  }
  return { byteRuns: runs.slice(0, count), length: bytes.length };
}

function fromRuns({ byteRuns, length }: Runs): Uint8Array {
  const bytes = new Uint8Array(length);
  for (let i = 0, at = 0; i < byteRuns.length; i++) {
    const end = at + (byteRuns[i] >>> 8);
    if (end === at + 1) bytes[at] = byteRuns[i];
    else if (byteRuns[i] & 255) bytes.fill(byteRuns[i] & 255, at, end);
    at = end;
  }
  return bytes;
}

/** Arrays hold no rasters, and are left as they are. */
function mapMembers(value: unknown, change: (member: unknown) => unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value) || ArrayBuffer.isView(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, member]) => [key, change(member)]));
}

const shrink = (value: unknown): unknown => (value instanceof Uint8Array ? toRuns(value) : mapMembers(value, shrink));

function expand(value: unknown): unknown {
  // Pixels are read four bytes at a time.
  if (value instanceof Uint8Array) return value.byteOffset % 4 ? new Uint8Array(value) : value;
  if ((value as Partial<Runs> | null)?.byteRuns) return fromRuns(value as Runs);
  const raster = value as Mask | null;
  return raster?.data ? rasterOf(raster, expand(raster.data)) : mapMembers(value, expand);
}

/** Change `version` whenever the value's shape or meaning changes. */
export function packing<Value>(version: string): Packing<Value> {
  return {
    pack: (value) => serialize({ version, value: shrink(value) }),
    unpack(bytes) {
      try {
        const stored = deserialize(bytes) as { version: string; value: unknown };
        return stored.version === version ? (expand(stored.value) as Value) : null;
      } catch {
        return null;
      }
    },
  };
}
