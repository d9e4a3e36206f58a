import type { BodyPhoto } from '@tryon/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import type { PickedPicture } from '../types/pictures';
import { Icon } from './Icon';
import { Text } from './Text';
import { WholePicture } from './WholePicture';

/** The picked photo, which stays where it is when the server's check ends and it becomes `accepted`. */
export function PhotoCheck({ picked, accepted }: { picked: PickedPicture; accepted?: BodyPhoto }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [showsPicked, setShowsPicked] = useState(false);
  // Most browsers cannot show HEIC, but they can show the server's copy.
  const source = accepted && !showsPicked ? accepted.imageUrl : picked.uri;

  return (
    <>
      <WholePicture source={source} label={t('bodyPhoto.title')} onSize={() => setShowsPicked(source === picked.uri)} />
      <View aria-live="polite" style={styles.status}>
        {accepted ? <Icon name="check-circle" color="success" /> : <ActivityIndicator color={colors.primaryText} />}
        <Text variant="rowTitle" color={accepted ? 'success' : 'primaryText'} style={styles.words}>
          {t(accepted ? 'bodyPhoto.ready' : 'bodyPhoto.checking')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
