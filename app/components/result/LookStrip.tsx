import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { haptics } from '../../services/haptics';
import { Badge } from '../Badge';
import { Picture } from '../Picture';
import { Segments } from '../Segments';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { nameOf, SIDE_LETTERS, type Look } from './sides';
import type { Sides } from './useSides';

const TILE = { width: 72, height: 96 };
const LETTER_DISC = 24;

interface TileProps {
  look: Look;
  source: string;
  /** The letter of the side that shows it, if one does. */
  letter?: string;
  chosen: boolean;
  onPress: () => void;
}

function Tile({ look, source, letter, chosen, onPress }: TileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = nameOf(look, t);
  const label = look ? `${name}, ${t(`quality.${look.quality}`)}` : name;
  return (
    <Tappable role="radio" aria-checked={chosen} label={label} style={styles.tile} onPress={onPress}>
      <View style={[styles.ring, chosen && styles.chosenRing]}>
        <Picture source={source} style={styles.picture} />
        {letter && (
          <View style={[styles.disc, chosen && styles.chosenDisc]}>
            <Text variant="caption" color="onScrim" allowFontScaling={false}>
              {letter}
            </Text>
          </View>
        )}
        {look?.quality === 'hd' && <Badge label={t('quality.hd')} style={styles.quality} />}
      </View>
      <Text variant="caption" centered numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
    </Tappable>
  );
}

/** Picks what each side of the comparison shows. */
export function LookStrip({ sides }: { sides: Sides }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { choices, looks, subject, choose, loadMore } = sides;
  const [side, setSide] = useState<0 | 1>(0);

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="rowTitle" role="heading">
            {t('comparison.compareWith')}
          </Text>
          <Text variant="secondary">{t('comparison.compareHint')}</Text>
        </View>
        <Segments
          label={t('comparison.compareHint')}
          options={SIDE_LETTERS.map((letter) => ({ value: letter, label: letter }))}
          value={SIDE_LETTERS[side]}
          onChange={(letter) => setSide(letter === SIDE_LETTERS[0] ? 0 : 1)}
        />
      </View>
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
            letter={SIDE_LETTERS[looks.indexOf(look)]}
            chosen={looks[side] === look}
            onPress={() => {
              haptics.tick();
              choose(side, look);
            }}
          />
        )}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  strip: { flexGrow: 0, marginHorizontal: -space.md },
  tiles: { gap: space.xs, paddingHorizontal: space.sm },
  tile: { width: TILE.width + 8, gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.field, borderColor: 'transparent' },
  chosenRing: { borderColor: colors.primary },
  picture: { ...TILE, borderRadius: radius.picture },
  disc: {
    position: 'absolute',
    top: 6,
    start: 6,
    width: LETTER_DISC,
    height: LETTER_DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  chosenDisc: { backgroundColor: colors.primary },
  quality: { position: 'absolute', end: 6, bottom: 6 },
}));
