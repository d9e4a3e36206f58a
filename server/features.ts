import { accountRoutes } from './accounts/routes';
import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import type { Context } from './context';
import { finderRoutes } from './finder/routes';
import { garmentRoutes } from './garments/routes';
import type { Api } from './http/api';
import { linkRoutes } from './links/routes';
import { photoRoutes } from './photos/routes';
import { pictureRoutes } from './pictures/routes';
import { tryOnRoutes } from './tryons/routes';

export const FEATURES: ((api: Api, context: Context) => void)[] = [
  authRoutes,
  accountRoutes,
  photoRoutes,
  garmentRoutes,
  tryOnRoutes,
  pictureRoutes,
  billingRoutes,
  linkRoutes,
  finderRoutes,
];
