import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Segments } from '../Segments';
import { MODES, type Mode } from './logic/layout';
import { useRememberedMode } from './useRememberedMode';

const ICONS: Record<Mode, IconName> = {
  leftRight: 'arrow-split-vertical',
  topBottom: 'arrow-split-horizontal',
  sideBySide: 'account-multiple-outline',
  fade: 'circle-opacity',
  hold: 'gesture-tap-hold',
};

const choose = (mode: Mode): void => void useRememberedMode.setState({ mode });

export function ModePicker(): ReactElement {
  const { t } = useTranslation();
  const { mode } = useRememberedMode();
  const options = MODES.map((value) => ({ value, icon: ICONS[value], label: t(`comparison.mode.${value}`) }));
  return <Segments iconsOnly label={t('comparison.picture')} options={options} value={mode} onChange={choose} />;
}

/** Steps through the modes where there is no room for the picker. */
export function NextModeButton(): ReactElement {
  const { t } = useTranslation();
  const { mode } = useRememberedMode();
  const next = MODES[(MODES.indexOf(mode) + 1) % MODES.length];
  return (
    <IconButton
      fill="scrim"
      color="onScrim"
      icon={ICONS[next]}
      label={t(`comparison.mode.${next}`)}
      onPress={() => choose(next)}
    />
  );
}
