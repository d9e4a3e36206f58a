import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { drawingColors } from '../../constants/theme';
import { SHAPES } from './shapes';

const { skin, hair, plainTop, trousers, coral } = drawingColors;

/** A person in the pose that works best, for use inside an Svg. It fills a 200 x 340 sheet. */
export function Figure({ wearing = 'vest' }: { wearing?: 'vest' | 'dress' }): ReactElement {
  return (
    <G>
      <Ellipse cx={100} cy={327} rx={50} ry={6} fill={trousers} opacity={0.14} />
      <Path d="M77 38Q76 12 100 12Q124 12 123 38Q129 60 123 72H77Q71 60 77 38Z" fill={hair} />
      <G stroke={skin} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M72 85L57 132L43 176M128 85L143 132L157 176" strokeWidth={13} />
        <Path d="M87 200L86 256L87 314M113 200L114 256L113 314" strokeWidth={14} />
        <Path d="M100 56V78" strokeWidth={15} />
      </G>
      <Path d="M70 79L92 71H108L130 79L124 130H76Z" fill={skin} />
      <Circle cx={41} cy={182} r={8} fill={skin} />
      <Circle cx={159} cy={182} r={8} fill={skin} />
      <Ellipse cx={100} cy={41} rx={17.5} ry={21.5} fill={skin} />
      <Path d="M81 40Q80 17 100 17Q120 17 119 40Q110 35 105 26Q96 37 81 40Z" fill={hair} />
      <Path d="M93 43v1M107 43v1" stroke={hair} strokeWidth={2.6} strokeLinecap="round" />
      <Path d="M95.5 52Q100 55.5 104.5 52" stroke={hair} strokeWidth={1.4} strokeLinecap="round" fill="none" />
      {wearing === 'vest' && <Path d={SHAPES.trousers} fill={trousers} />}
      <Path d={SHAPES[wearing]} fill={wearing === 'dress' ? coral : plainTop} />
      <Path d="M79 313H95V326H73Q70 319 79 313ZM121 313H105V326H127Q130 319 121 313Z" fill={hair} />
    </G>
  );
}
