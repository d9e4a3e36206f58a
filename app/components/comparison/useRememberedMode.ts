import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Mode } from './logic/layout';

export const useRememberedMode = create<{ mode: Mode }>()(
  persist((): { mode: Mode } => ({ mode: 'leftRight' }), {
    name: 'comparison',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
