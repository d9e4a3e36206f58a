import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ComparisonState } from './useComparison';

type DesktopInput = (stage: RefObject<View | null>, comparison: ComparisonState) => void;

/** Phones have no wheel, and React Native gives views no key events. The web twin handles both. */
export const useDesktopInput: DesktopInput = () => undefined;
