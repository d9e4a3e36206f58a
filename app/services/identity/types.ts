import type { OAuthSignIn, SignInOptions } from '@tryon/contract';

export type GoogleClients = NonNullable<SignInOptions['google']>;

/** Undefined when the shopper closes the provider's sheet. */
export type Proof = Pick<OAuthSignIn, 'identityToken' | 'authorizationCode'> | undefined;
