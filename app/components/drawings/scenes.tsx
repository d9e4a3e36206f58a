import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { drawingColors, lightColors } from '../../constants/theme';
import { Figure } from './Figure';
import { SHAPES } from './shapes';
import { Layer, Stage } from './Stage';
import { Wipe } from './Wipe';

type SceneProps = { style?: StyleProp<ViewStyle> };

const { coral, mustard, green, trousers, plainTop, wall } = drawingColors;
const { primary, onPrimary: white } = lightColors;
const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The middle of each shape on the figure's sheet, and the length of its longer side. */
const BOUNDS = { tee: [124, 104], vest: [123, 100], dress: [163, 182], trousers: [240, 150] } as const;

function Laid(props: { shape: keyof typeof SHAPES; fill: string; x: number; y: number; size: number }): ReactElement {
  const [middle, length] = BOUNDS[props.shape];
  const transform = `translate(${props.x} ${props.y}) scale(${props.size / length}) translate(-100 -${middle})`;
  return <Path d={SHAPES[props.shape]} fill={props.fill} transform={transform} />;
}

function Corners({ x, y, width, height }: Record<'x' | 'y' | 'width' | 'height', number>): ReactElement {
  const [right, bottom] = [x + width, y + height];
  const top = `M${x} ${y + 24}v-14q0-10 10-10h14M${right - 24} ${y}h14q10 0 10 10v14`;
  const foot = `M${right} ${bottom - 24}v14q0 10-10 10h-14M${x + 24} ${bottom}h-14q-10 0-10-10v-14`;
  return <Path d={top + foot} stroke={primary} strokeWidth={4} {...STROKE} />;
}

export function PoseScene({ style }: SceneProps): ReactElement {
  return (
    <Stage viewBox="-8 -20 216 380" style={style}>
      <Corners x={10} y={-2} width={180} height={344} />
      <Figure />
    </Stage>
  );
}

export function TryOnScene({ style }: SceneProps): ReactElement {
  const viewBox = '-60 -16 320 368';
  const divider = (
    <Layer viewBox={viewBox}>
      <Path d="M100 -200V560" stroke={white} strokeWidth={3} />
      <Circle cx={100} cy={150} r={18} fill={white} />
      <Path d="M95 144l-6 6 6 6M105 144l6 6-6 6" stroke={primary} strokeWidth={2.5} {...STROKE} />
    </Layer>
  );
  const after = (
    <Wipe divider={divider}>
      <Layer viewBox={viewBox}>
        <Rect width={200} height={350} fill={wall} />
        <Figure wearing="dress" />
        <Rect x={168} y={26} width={72} height={88} rx={12} fill={white} />
        <Laid shape="dress" fill={coral} x={204} y={70} size={66} />
      </Layer>
    </Wipe>
  );
  return (
    <Stage viewBox={viewBox} style={style} over={after}>
      <Figure />
    </Stage>
  );
}

export function FinderScene({ style }: SceneProps): ReactElement {
  return (
    <Stage viewBox="0 0 320 340" style={style}>
      <Corners x={85} y={28} width={150} height={146} />
      <Laid shape="tee" fill={green} x={160} y={101} size={108} />
      {[1, 0.8, 0.6].map((opacity, index) => (
        <G key={opacity} transform={`translate(${24 + index * 94} 200)`}>
          <Rect width={84} height={114} rx={12} fill={white} />
          <G opacity={opacity}>
            <Laid shape="tee" fill={green} x={42} y={41} size={56} />
          </G>
          <Rect x={12} y={80} width={60} height={6} rx={3} fill={plainTop} />
          <Rect x={12} y={93} width={28} height={8} rx={4} fill={primary} />
        </G>
      ))}
    </Stage>
  );
}

const WARDROBE = [
  { shape: 'tee', fill: mustard, chosen: true },
  { shape: 'dress', fill: coral, chosen: false },
  { shape: 'vest', fill: green, chosen: false },
  { shape: 'trousers', fill: trousers, chosen: true },
] as const;

export function WardrobeScene({ style }: SceneProps): ReactElement {
  return (
    <Stage viewBox="0 0 320 340" style={style}>
      {WARDROBE.map(({ chosen, ...garment }, index) => (
        <G key={garment.shape} transform={`translate(${30 + (index % 2) * 136} ${28 + Math.floor(index / 2) * 148})`}>
          <Rect width={124} height={136} rx={16} fill={white} stroke={chosen ? primary : white} strokeWidth={2.5} />
          <Laid {...garment} x={62} y={70} size={garment.shape === 'tee' || garment.shape === 'vest' ? 78 : 104} />
          {chosen && <Circle cx={20} cy={20} r={11} fill={primary} />}
          {chosen && <Path d="M15 20l4 4 6-8" stroke={white} strokeWidth={2.2} {...STROKE} />}
        </G>
      ))}
    </Stage>
  );
}
