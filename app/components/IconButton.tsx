import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  color?: ColorName;
  /** The colour of a disc behind the icon. */
  fill?: ColorName;
}

export function IconButton({ icon, color = 'title', fill, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable style={[styles.button, fill && { backgroundColor: colors[fill] }, style]} {...props}>
      <Icon name={icon} color={props.disabled ? 'secondary' : color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
