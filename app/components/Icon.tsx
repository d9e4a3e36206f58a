import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import type { ColorName } from '../constants/theme';
import { useIsRtl } from '../hooks/useIsRtl';
import { useTheme } from '../hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

const MIRRORED: IconName[] = ['chevron-left', 'chevron-right', 'logout', 'open-in-new'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'primaryText' }: Props): ReactElement {
  const { colors } = useTheme();
  const mirrored = useIsRtl() && MIRRORED.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={mirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
