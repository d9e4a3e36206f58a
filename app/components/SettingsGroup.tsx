import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export function SettingsGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.line} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowProps extends TappableProps {
  icon?: IconName;
  value?: string;
  destructive?: boolean;
  trailing?: IconName | null;
}

export function SettingsRow({
  icon,
  value,
  destructive,
  trailing = 'chevron-right',
  ...props
}: RowProps): ReactElement {
  const styles = useStyles();
  const color = destructive ? 'destructive' : undefined;
  return (
    <Tappable
      {...props}
      label={value ? `${props.label}, ${value}` : props.label}
      style={[styles.row, props.disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <Text color={color ?? 'title'} style={styles.label}>
        {props.label}
      </Text>
      {value && (
        <Text variant="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing && <Icon name={trailing} size={20} color={trailing === 'check' ? 'primaryText' : 'secondary'} />}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { height: 1, marginStart: space.lg, backgroundColor: colors.fill },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.lg,
    paddingEnd: space.md,
    paddingVertical: space.sm,
  },
  disabled: { opacity: 0.5 },
  label: { flex: 1 },
  value: { maxWidth: '40%' },
}));
