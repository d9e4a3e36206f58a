import type { Area } from '@tryon/contract';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { fitSize, type Size } from '../../utils/shapes';
import { DirectionFrame } from '../DirectionFrame';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { CROP_MARGIN, CropBox } from './CropBox';

interface Props {
  uri: string;
  area: Area;
  onChange: (area: Area) => void;
}

const insideMargin = ({ width, height }: Size): Size => ({
  width: Math.max(1, width - 2 * CROP_MARGIN),
  height: Math.max(1, height - 2 * CROP_MARGIN),
});

export function Cropper({ uri, area, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [room, setRoom] = useState<Size>();
  const [picture, setPicture] = useState<Size | 'unreadable'>();
  const size = room && typeof picture === 'object' ? fitSize(picture, insideMargin(room)) : undefined;

  return (
    <>
      {/* A picture's left is its left in every language. */}
      <DirectionFrame rightToLeft={false} style={styles.stage}>
        <View
          testID="crop-room"
          style={[StyleSheet.absoluteFill, styles.room]}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        >
          {picture === 'unreadable' ? (
            <Icon name="image-outline" size={64} color="secondary" />
          ) : (
            <View style={styles.margin}>
              <Image
                testID="crop-picture"
                source={{ uri }}
                cachePolicy="memory"
                accessibilityLabel=""
                style={size ?? styles.unmeasured}
                onLoad={({ source }) => setPicture((known) => known ?? source)}
                onError={() => setPicture('unreadable')}
              />
              {size && <CropBox size={size} area={area} onChange={onChange} />}
            </View>
          )}
        </View>
      </DirectionFrame>
      {picture !== 'unreadable' && (
        <Text variant="secondary" centered style={styles.hint}>
          {t('finder.cropHint')}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    flex: 1,
    minHeight: 160,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  room: { alignItems: 'center', justifyContent: 'center' },
  hint: { marginBottom: space.sm, marginHorizontal: space.gutter },
  margin: { padding: CROP_MARGIN },
  unmeasured: { width: 200, height: 200, opacity: 0 },
}));
