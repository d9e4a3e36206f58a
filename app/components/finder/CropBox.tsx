import type { Area } from '@tryon/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TARGET } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { dragCrop, gripAt, growCrop, type Grip } from '../../utils/crop';
import { ARROWS, keyProps } from '../../utils/keys';
import type { Size } from '../../utils/shapes';

const CORNER = 26;
const LINE = 4;
const STEP = 0.05;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  /** The picture's size on screen. */
  size: Size;
  area: Area;
  onChange: (area: Area) => void;
}

/** The margin around the picture that also takes touches, so that a corner at its edge can be gripped. */
export const CROP_MARGIN = TARGET / 2;

const CORNERS: ViewStyle[] = [
  { top: -LINE, start: -LINE, borderTopWidth: LINE, borderStartWidth: LINE },
  { top: -LINE, end: -LINE, borderTopWidth: LINE, borderEndWidth: LINE },
  { bottom: -LINE, start: -LINE, borderBottomWidth: LINE, borderStartWidth: LINE },
  { bottom: -LINE, end: -LINE, borderBottomWidth: LINE, borderEndWidth: LINE },
];

/** Lies over the picture. Corners and edges resize the box; a drag anywhere else moves it. */
export function CropBox({ size, area, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [held, setHeld] = useState<{ area: Area; grip: Grip; x: number; y: number }>();
  const { width, height } = size;

  const drag = Gesture.Pan()
    .withTestId('crop')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x, y }) =>
      setHeld({ area, x, y, grip: gripAt(area, size, { x: x - CROP_MARGIN, y: y - CROP_MARGIN }, CROP_MARGIN) }),
    )
    .onUpdate(({ x, y }) => {
      if (held) onChange(dragCrop(held.area, held.grip, { x: (x - held.x) / width, y: (y - held.y) / height }));
    })
    .onFinalize(() => setHeld(undefined));

  // As on any slider, up and right mean more. With Shift the arrows move the box.
  const keys = keyProps(({ key, shiftKey }) => {
    const arrow = ARROWS[key];
    if (!arrow) return undefined;
    const by = { x: arrow.x * STEP, y: arrow.y * STEP };
    return () => onChange(shiftKey ? dragCrop(area, { x: 0, y: 0 }, by) : growCrop(area, by.x - by.y));
  });

  const box = { start: area.x * width, top: area.y * height, width: area.width * width, height: area.height * height };
  const shade = {
    borderStartWidth: box.start,
    borderTopWidth: box.top,
    borderEndWidth: Math.max(0, width - box.start - box.width),
    borderBottomWidth: Math.max(0, height - box.top - box.height),
  };

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.surface}>
        <View style={styles.picture}>
          <View style={[StyleSheet.absoluteFill, styles.shade, shade]} />
          <View
            accessible
            role="slider"
            tabIndex={0}
            {...keys}
            aria-label={t('finder.cropArea')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(area.width * area.height * 100)}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onChange(growCrop(area, nativeEvent.actionName === 'increment' ? STEP : -STEP))
            }
            style={[styles.box, box]}
          >
            {CORNERS.map((corner, index) => (
              <View key={index} style={[styles.corner, corner]} />
            ))}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, padding: CROP_MARGIN },
  picture: { flex: 1, pointerEvents: 'none' },
  shade: { borderColor: colors.scrim },
  box: { position: 'absolute', borderWidth: 1, borderColor: colors.onScrim },
  corner: { position: 'absolute', width: CORNER, height: CORNER, borderColor: colors.primary },
}));
