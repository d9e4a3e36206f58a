import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../constants/theme';
import { useIsRtl } from '../hooks/useIsRtl';
import { makeStyles } from '../hooks/useTheme';
import { dismissDialog, useDialog } from '../services/dialog';
import { Button } from './Button';
import { DirectionFrame } from './DirectionFrame';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rightToLeft = useIsRtl();
  const { question } = useDialog();
  if (!question) return null;

  return (
    <Overlay label={question.title} onClose={dismissDialog}>
      <DirectionFrame rightToLeft={rightToLeft} style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={dismissDialog} />
        <View style={[styles.sheet, { marginBottom: insets.bottom }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="section" centered>
              {question.title}
            </Text>
            {question.highlight && (
              <Text variant="pageTitle" color="primaryText" centered>
                {question.highlight}
              </Text>
            )}
            {question.message && (
              <Text color="secondary" centered style={styles.message}>
                {question.message}
              </Text>
            )}
            {question.choices.map(({ answer, label, kind }) => (
              <Button key={answer} kind={kind} label={label} onPress={() => question.settle(answer)} />
            ))}
            <Button kind="plain" label={question.dismissLabel} onPress={dismissDialog} />
          </ScrollView>
        </View>
      </DirectionFrame>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.md,
    backgroundColor: colors.scrim,
  },
  sheet: { width: '100%', maxWidth: 440, flexShrink: 1, borderRadius: 28, backgroundColor: colors.card },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  message: { marginBottom: space.sm },
}));
