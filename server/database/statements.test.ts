import { PGlite } from '@electric-sql/pglite';
import { afterAll, expect, test } from 'vitest';
import { Statements } from './statements';

const pglite = await PGlite.create();
const { query } = new Statements(pglite);
afterAll(() => pglite.close());

test("a kept statement answers as PGlite's own query does, with each call's parameters", async () => {
  const text = 'select $1::text as a, $2::int[] as b, $3::jsonb as c, $4::bytea as d, $5::timestamptz as e';
  for (const parameters of [
    ["'; drop table users; --", [1, 2], { é: true }, Uint8Array.of(0, 255), new Date(0)],
    [null, [], [], new Uint8Array(), undefined],
  ])
    expect(await query(text, parameters)).toEqual(await pglite.query(text, parameters));
});

test('a statement that is refused, or that fails, spoils none after it', async () => {
  await expect(query('select from nowhere')).rejects.toMatchObject({ code: '42P01' });
  await expect(query('select 6 / $1::int as share', [0])).rejects.toMatchObject({ code: '22012' });
  expect((await query('select 6 / $1::int as share', [2])).rows).toEqual([{ share: 3 }]);
});

test('the database holds a bounded number of statements', async () => {
  for (let number = 0; number < 600; number++)
    expect((await query(`select ${number % 300} as number`)).rows).toEqual([{ number: number % 300 }]);
  expect((await pglite.query('select from pg_prepared_statements')).rows.length).toBeLessThanOrEqual(256);
});
