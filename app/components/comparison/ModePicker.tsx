import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { IconName } from '../Icon';
import { Segments } from '../Segments';
import { Text } from '../Text';
import { MODES, type Mode } from './logic/layout';
import { useRememberedMode } from './useRememberedMode';

const ICONS: Record<Mode, IconName> = {
  leftRight: 'arrow-split-vertical',
  topBottom: 'arrow-split-horizontal',
  sideBySide: 'account-multiple-outline',
  fade: 'circle-opacity',
  hold: 'gesture-tap-hold',
};

export function ModePicker(): ReactElement {
  const { t } = useTranslation();
  const { mode } = useRememberedMode();
  const options = MODES.map((value) => ({ value, icon: ICONS[value], label: t(`comparison.mode.${value}`) }));
  return (
    <View style={styles.picker}>
      <Segments
        iconsOnly
        label={t('comparison.picture')}
        options={options}
        value={mode}
        onChange={(chosen) => useRememberedMode.setState({ mode: chosen })}
      />
      <Text variant="caption" centered aria-hidden>
        {t(`comparison.mode.${mode}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.xs } });
