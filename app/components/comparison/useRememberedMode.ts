import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Mode } from './logic/layout';

const useStore = create<{ mode: Mode }>()(
  persist((): { mode: Mode } => ({ mode: 'leftRight' }), {
    name: 'comparison',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const choose = (mode: Mode): void => void useStore.setState({ mode });

export function useRememberedMode(): [Mode, (mode: Mode) => void] {
  return [useStore((state) => state.mode), choose];
}
