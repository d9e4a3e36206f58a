import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { PoseScene } from './drawings/scenes';
import { Icon } from './Icon';
import { Text } from './Text';

const TIPS = ['alone', 'body', 'clothes', 'arms', 'wall', 'size'] as const;

export function PoseGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.guide}>
      <PoseScene style={styles.drawing} />
      <View style={styles.tips}>
        {TIPS.map((tip) => (
          <View key={tip} style={styles.tip}>
            <Icon name="check-circle" size={20} color="success" />
            <Text variant="secondary" color="text" style={styles.words}>
              {t(`bodyPhoto.tips.${tip}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexDirection: 'row', gap: space.lg },
  drawing: { flex: 4, minHeight: 280 },
  tips: { flex: 5, justifyContent: 'center', gap: space.md },
  tip: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
