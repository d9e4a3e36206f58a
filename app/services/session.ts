import { create } from 'zustand';

/** Setting the token to null signs out: services/account.ts then wipes the device. */
export const useSession = create<{ token: string | null }>(() => ({ token: null }));
