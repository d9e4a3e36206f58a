import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { haptics } from '../../services/haptics';
import { Badge } from '../Badge';
import { SIDE_LETTERS, SideLetter } from '../comparison/SideLetter';
import { Picture } from '../Picture';
import { Segments } from '../Segments';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { nameOf, type Look } from './sides';
import type { Sides } from './useSides';

interface TileProps {
  look: Look;
  source: string;
  /** The side that shows it, or -1. */
  side: number;
  chosen: boolean;
  onPress: () => void;
}

function Tile({ look, source, side, chosen, onPress }: TileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = nameOf(look, t);
  const label = look ? `${name}, ${t(`quality.${look.quality}`)}` : name;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={label}
      style={[styles.ring, chosen && styles.chosen]}
      onPress={onPress}
    >
      <Picture outlined source={source} style={styles.picture} />
      {side >= 0 && <SideLetter side={side} style={styles.letter} />}
      {look?.quality === 'hd' && <Badge label={t('quality.hd')} style={styles.quality} />}
    </Tappable>
  );
}

/** Picks what each side of the comparison shows. It is low enough to share a phone's screen with the picture. */
export function LookStrip({ sides }: { sides: Sides }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { choices, looks, subject, choose, loadMore } = sides;
  const [side, setSide] = useState<0 | 1>(0);

  return (
    <View style={styles.section}>
      <Text variant="label" role="heading">
        {t('comparison.compareWith')}
      </Text>
      <View style={styles.row}>
        <Segments
          upright
          label={t('comparison.compareHint')}
          options={SIDE_LETTERS.map((letter) => ({ value: letter, label: letter }))}
          value={SIDE_LETTERS[side]}
          onChange={(letter) => setSide(letter === SIDE_LETTERS[0] ? 0 : 1)}
        />
        <FlatList
          horizontal
          role="radiogroup"
          aria-label={t('comparison.compareWith')}
          style={styles.strip}
          contentContainerStyle={styles.tiles}
          data={choices}
          keyExtractor={(look) => look?.id ?? 'original'}
          onEndReached={loadMore}
          renderItem={({ item: look }) => (
            <Tile
              look={look}
              source={look ? (look.thumbnailUrl ?? look.resultUrl) : subject.beforeUrl}
              side={looks.indexOf(look)}
              chosen={looks[side] === look}
              onPress={() => {
                haptics.tick();
                choose(side, look);
              }}
            />
          )}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  section: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  strip: { flex: 1, marginEnd: -space.md },
  tiles: { paddingEnd: space.sm },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.field, borderColor: 'transparent' },
  chosen: { borderColor: colors.primary },
  picture: { width: 64, height: 84, borderRadius: radius.picture },
  letter: { position: 'absolute', top: space.xs, start: space.xs },
  quality: { position: 'absolute', end: space.xs, bottom: space.xs },
}));
