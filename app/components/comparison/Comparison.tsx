import type { Area } from '@tryon/contract';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radius } from '../../constants/theme';
import { useIsRtl } from '../../hooks/useIsRtl';
import { makeStyles } from '../../hooks/useTheme';
import type { Pair, Size } from '../../utils/shapes';
import { DirectionFrame } from '../DirectionFrame';
import { AccessibleStage } from './AccessibleStage';
import { Handle } from './Handle';
import { LoadNotice } from './LoadNotice';
import { hasHandle, layOut, type Mode } from './logic/layout';
import { Pictures } from './pictures';
import { SideLabel } from './SideLabel';
import { withLetter } from './SideLetter';
import { StageTools } from './StageTools';
import { useComparison } from './useComparison';
import { useSidePictures, type Side } from './useSidePictures';

interface Props {
  sides: Pair<Side>;
  /** Marks the sides A and B, for when the shopper can choose what they show. */
  lettered: boolean;
  mode: Mode;
  /** Only its ratio matters; both sides are stretched to it. */
  picture: Size;
  garment: Area | null;
  /** The most space that it may take. */
  room: Size;
  fullScreen: boolean;
  onFullScreen: (on: boolean) => void;
}

export function Comparison(props: Props): ReactElement {
  const { sides, lettered, mode, picture, garment, room, fullScreen, onFullScreen } = props;
  const styles = useStyles();
  const rtl = useIsRtl();
  const layout = useMemo(
    () => layOut({ mode, picture, garment, room, rtl, fill: fullScreen }),
    [mode, picture, garment, room, rtl, fullScreen],
  );
  const { uris, labels, status, retry, reportBroken, repairs } = useSidePictures(sides);
  const [ready, setReady] = useState(false);
  const onShown = useCallback(() => setReady(true), []);
  const comparison = useComparison(layout, ready);
  const { rig, scene, gesture, zoomed } = comparison;

  return (
    <View style={[layout.stage, !fullScreen && styles.edge]}>
      <AccessibleStage
        comparison={comparison}
        labels={lettered ? [withLetter(labels[0], 0), withLetter(labels[1], 1)] : labels}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          {/* Every touch lands on this one view, whichever renderer is under the finger. */}
          <View style={[styles.touchable, !fullScreen && styles.card]} pointerEvents="box-only" collapsable={false}>
            <DirectionFrame rightToLeft={false} style={StyleSheet.absoluteFill}>
              <Pictures
                key={repairs}
                uris={uris}
                scene={scene}
                stage={layout.stage}
                onShown={onShown}
                onError={reportBroken}
              />
              {ready && <SideLabel rig={rig} scene={scene} side={0} text={labels[0]} lettered={lettered} />}
              {ready && <SideLabel rig={rig} scene={scene} side={1} text={labels[1]} lettered={lettered} />}
              {ready && hasHandle(mode) && <Handle rig={rig} scene={scene} />}
            </DirectionFrame>
          </View>
        </GestureDetector>
      </AccessibleStage>
      <StageTools rig={rig} zoomed={zoomed} ready={ready} fullScreen={fullScreen} onFullScreen={onFullScreen} />
      {(status !== 'loaded' || !ready) && <LoadNotice failed={status === 'failed'} onRetry={retry} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // A photo taken against a white wall would otherwise melt into the page.
  edge: { borderRadius: radius.card, boxShadow: `0 0 0 1px ${colors.fill}` },
  card: { borderRadius: radius.card, backgroundColor: colors.fill },
  touchable: { flex: 1, overflow: 'hidden' },
}));
