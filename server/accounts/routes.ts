import { User, UserChanges } from '@tryon/contract';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { changeUser, getUser } from './accounts';
import { eraseAccount } from './erase';

export function accountRoutes(api: Api, context: Context): void {
  const response = { 200: User };
  api.get('/me', { schema: { summary: 'The signed-in user', response } }, ({ userId }) => getUser(context.db, userId));

  api.patch(
    '/me',
    { schema: { summary: 'Change the language or the default quality', body: UserChanges, response } },
    ({ userId, body }) => changeUser(context.db, userId, body),
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account and all its data', response: NO_CONTENT } },
    async ({ userId }, reply) => reply.status(204).send(await eraseAccount(context, userId)),
  );
}
