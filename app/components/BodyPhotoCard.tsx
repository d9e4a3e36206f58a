import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { useMe } from '../hooks/queries/account';
import { makeStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { PoseScene } from './drawings/scenes';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Tappable } from './Tappable';

/** The shopper's photo, which opens its own page, with anything beside it. */
export function BodyPhotoCard({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const photo = useMe().data?.bodyPhoto;
  return (
    <Card style={styles.card}>
      <Tappable
        label={t(photo ? 'bodyPhoto.replace' : 'bodyPhoto.add')}
        onPress={() => navigation.navigate('BodyPhoto')}
      >
        {photo ? (
          <Picture outlined source={photo.thumbnailUrl} label={t('bodyPhoto.title')} style={styles.photo} />
        ) : (
          <PoseScene style={styles.photo} />
        )}
        <View style={styles.edit}>
          <Icon name={photo ? 'pencil' : 'plus'} size={16} color="onPrimary" />
        </View>
      </Tappable>
      <View style={styles.beside}>{children}</View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.md },
  photo: { width: 96, height: 136, borderRadius: radius.field },
  edit: {
    position: 'absolute',
    bottom: -4,
    end: -6,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  beside: { flex: 1, gap: space.sm },
}));
