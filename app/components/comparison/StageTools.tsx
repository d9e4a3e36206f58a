import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { frameGarment, showWhole } from './logic/rig';
import { ModeHint } from './ModeHint';
import { NextModeButton } from './ModePicker';
import type { ComparisonState } from './useComparison';

interface Props extends Pick<ComparisonState, 'rig' | 'zoomed'> {
  ready: boolean;
  fullScreen: boolean;
  onFullScreen: (on: boolean) => void;
}

export function StageTools({ rig, zoomed, ready, fullScreen, onFullScreen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row} pointerEvents="box-none">
      {ready && <ModeHint mode={rig.layout.mode} />}
      <View style={styles.buttons}>
        {ready && fullScreen && <NextModeButton />}
        {ready && (
          <IconButton
            fill="scrim"
            color="onScrim"
            icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(zoomed ? 'comparison.showWhole' : 'comparison.frameGarment')}
            onPress={() => (zoomed ? showWhole(rig) : frameGarment(rig))}
          />
        )}
        <IconButton
          fill="scrim"
          color="onScrim"
          icon={fullScreen ? 'fullscreen-exit' : 'fullscreen'}
          label={t(fullScreen ? 'comparison.leaveFullScreen' : 'comparison.fullScreen')}
          onPress={() => onFullScreen(!fullScreen)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    start: space.sm,
    end: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  buttons: { flexDirection: 'row', gap: space.sm, marginStart: 'auto' },
});
