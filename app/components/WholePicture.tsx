import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../constants/theme';
import { fitSize, type Size } from '../utils/shapes';
import { Picture } from './Picture';

const USUAL_SHAPE: Size = { width: 3, height: 4 };

type Props = Pick<ComponentProps<typeof Picture>, 'source' | 'standIn' | 'label' | 'onSize'>;

/** A picture in its own shape, as large as the rest of the page allows. */
export function WholePicture({ onSize, ...props }: Props): ReactElement {
  const [room, setRoom] = useState<Size>();
  const [shape, setShape] = useState(USUAL_SHAPE);
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <Picture
        outlined
        style={[styles.picture, room && fitSize(shape, room)]}
        onSize={(size) => {
          setShape(size);
          onSize?.(size);
        }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 140, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', borderRadius: radius.card },
});
