import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { useOnline } from '../hooks/useOnline';
import { makeStyles } from '../hooks/useTheme';
import { errorText } from '../utils/errors';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  text: string;
  kind?: 'tip' | 'error';
  icon?: IconName;
  /** What it is about. */
  picture?: string;
}

export function Notice({ text, kind = 'tip', icon, picture }: Props): ReactElement {
  const styles = useStyles();
  const failed = kind === 'error';
  return (
    <View
      role={failed ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.box, styles[kind], !!picture && styles.withPicture]}
    >
      <Icon
        name={icon ?? (failed ? 'alert-circle-outline' : 'lightbulb-on-outline')}
        size={20}
        color={failed ? 'destructive' : 'text'}
      />
      <Text variant="secondary" color={failed ? 'destructive' : 'text'} style={styles.text}>
        {text}
      </Text>
      {picture && <Picture source={picture} style={styles.picture} />}
    </View>
  );
}

export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error ? <Notice kind="error" text={errorText(error, t)} /> : null;
}

export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  return useOnline() ? null : <Notice icon="cloud-off-outline" text={t('errors.offline')} />;
}

const useStyles = makeStyles((colors) => ({
  box: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.field, borderWidth: 1 },
  withPicture: { alignItems: 'center' },
  tip: { backgroundColor: colors.tip, borderColor: colors.tipBorder },
  error: { backgroundColor: colors.destructiveTint, borderColor: colors.destructive },
  text: { flex: 1 },
  picture: { width: 56, height: 56, borderRadius: radius.picture },
}));
