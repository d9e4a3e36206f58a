import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { installation } from '../test/command';
import { onPostgres } from '../test/scratch';
import { picture } from '../test/orders';

describe.skipIf(onPostgres)('on the embedded database', () => {
  test('other commands work through a running server, and after it stops', async () => {
    const tryon = await installation();
    const server = await tryon.serve();
    const secondServer = tryon.run(['serve']);
    const shopper = await server.signIn('ada@example.com');
    expect(await tryon.run(['credits', 'Ada@example.com', '10'])).toMatchObject({
      code: 0,
      output: expect.stringContaining('is 15'),
    });
    expect(await tryon.run(['credits', 'ada@example.com', '-16'])).toMatchObject({
      code: 1,
      output: expect.stringContaining('Only 15'),
    });

    const address = await readFile(join(tryon.variables.DATA_DIR, 'database.url'), 'utf8');
    await expect(new pg.Client(address.replace('//', '//x')).connect()).rejects.toThrow();
    const cutOff = new pg.Client(address).on('error', () => {});
    await cutOff.connect();
    await expect(cutOff.query('select $1::int from nowhere', [1])).rejects.toThrow('nowhere');
    await cutOff.query('begin');
    await cutOff.query('delete from credit_ledger where delta > $1', [0]);
    const meanwhile = shopper.credits();
    cutOff.connection.stream.destroy();
    expect((await meanwhile).balance).toBe(15);

    expect(await secondServer).toMatchObject({ code: 1, output: expect.stringContaining('Another process is using') });
    expect((await server.stop()).code).toBe(0);
    expect((await tryon.run(['credits', 'ada@example.com', '-1'])).output).toContain('is 14');
  });

  test('credits names a data folder that is not there, and does not make it', async () => {
    const { folder, run } = await installation();
    const DATA_DIR = join(folder, 'elsewhere');
    const ended = await run(['credits', 'ada@example.com', '1'], { DATA_DIR });
    expect(ended).toEqual({ code: 1, output: expect.stringContaining(`There is no ${DATA_DIR}`) });
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  test('a separate worker is refused', async () => {
    const tryon = await installation();
    expect(await tryon.run(['worker'])).toMatchObject({ code: 1, output: expect.stringContaining('DATABASE_URL') });
  });

  test('dress writes the format that --out names, and names the file at fault', async () => {
    const { folder, run } = await installation();
    const files = { person: {}, group: { reject: 'multiple_people' }, top: {}, wall: { refuse: 'no_garment' } };
    for (const [name, orders] of Object.entries(files)) await writeFile(join(folder, name), await picture(orders));
    const out = join(folder, 'out.png');
    const dress = (...names) =>
      run(['dress', ...names.map((name) => join(folder, name)), '--out', out, '--quality', 'hd']);

    for (const [names, message] of [
      [['group', 'top'], /^multiple_people: .*group: It shows more than one person/],
      [['person', 'wall'], /^no_garment: .*wall/],
      [['person', 'top', 'top'], /^outfit_conflict: /],
      [['person', 'missing'], /^not_found: .*missing/],
      [['out.png', 'top'], /^invalid_request: --out would overwrite/],
    ]) {
      expect(await dress(...names)).toEqual({ code: 1, output: expect.stringMatching(message) });
    }
    expect(existsSync(out)).toBe(false);
    expect((await dress('person', 'top')).code).toBe(0);
    expect(await sharp(out).metadata()).toMatchObject({ format: 'png', height: 2048 });
  });
});
