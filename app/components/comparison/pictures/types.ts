import type { DerivedValue } from 'react-native-reanimated';
import type { Pair, Size } from '../../../utils/shapes';
import type { Scene } from '../logic/scene';

export interface PicturesProps {
  /** Local URIs. While one side has none, the other stands in for it. */
  uris: Pair<string | undefined>;
  scene: DerivedValue<Scene>;
  stage: Size;
  /** Both sides are decoded and drawn. */
  onShown: () => void;
  onError: () => void;
}
