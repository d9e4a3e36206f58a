import type { Category, ErrorCode, RejectReason } from '@tryon/contract';
import sharp from 'sharp';

/** Milliseconds of delay, a refusal, or a way to break. 'spin' hangs without yielding; 'swell' takes 600 MB for good. */
type Behaviour = number | ErrorCode | 'throw' | 'hang' | 'spin' | 'crash' | 'swell';

/** What a picture tells the stand-in engine to do. */
export interface Orders {
  reject?: RejectReason;
  refuse?: ErrorCode;
  category?: Category;
  alternatives?: Category[];
  check?: Behaviour;
  dress?: Behaviour | 'wrong size';
  /** Dressing waits until this file exists. */
  gate?: string;
}

const MARK = 'ORDERS';

/** A plain JPEG, with the orders after its last byte. */
export async function picture(
  orders: Orders = {},
  { width = 600, height = 800, colour = '#88aacc' } = {},
): Promise<Buffer> {
  const jpeg = await sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
  return Buffer.concat([jpeg, Buffer.from(MARK + JSON.stringify(orders))]);
}

export function ordersIn(bytes: Uint8Array): Orders {
  const start = Buffer.from(bytes).lastIndexOf(MARK);
  return start < 0 ? {} : JSON.parse(Buffer.from(bytes.subarray(start + MARK.length)).toString());
}
