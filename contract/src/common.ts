import { z } from 'zod';

export const Id = z.uuid();
export const Timestamp = z.iso.datetime();
export const WebUrl = z.url({ protocol: /^https?$/ }).max(4096);

/** A path on the server. It needs the Bearer header, and its bytes never change. */
export const PicturePath = z.string();

/** A rectangle in shares of the picture's width and height. */
export const Area = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
export type Area = z.infer<typeof Area>;

export const PageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(40),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Lists come newest first. */
export const pageOf = <Item extends z.ZodType>(item: Item): z.ZodType<Page<z.infer<Item>>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
