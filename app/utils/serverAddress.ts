import { WebUrl } from '@tryon/contract';

const LOOPBACK = /^(localhost|\[::1\]|127(\.\d+){3})$/;

export type AddressVerdict = { address: string } | { problem: 'invalid' | 'insecure' };

/** Photos travel to this address, so a release build takes plain http only from a browser on the server's machine. */
export function checkServerAddress(text: string, build: { release: boolean; web: boolean }): AddressVerdict {
  const trimmed = text.trim();
  const parsed = WebUrl.safeParse(trimmed.includes('://') ? trimmed : `https://${trimmed}`);
  if (!parsed.success) return { problem: 'invalid' };
  const { protocol, hostname, origin, pathname } = new URL(parsed.data);
  const plainAllowed = !build.release || (build.web && LOOPBACK.test(hostname));
  if (protocol === 'http:' && !plainAllowed) return { problem: 'insecure' };
  return { address: origin + pathname.replace(/\/+$/, '') };
}
