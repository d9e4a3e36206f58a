import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@tryon/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Settings {
  /** Null follows the device. */
  language: Locale | null;
  /** Null uses the address that the app was built with. */
  serverAddress: string | null;
  onboarded: boolean;
}

export const useSettings = create<Settings>()(
  persist((): Settings => ({ language: null, serverAddress: null, onboarded: false }), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
