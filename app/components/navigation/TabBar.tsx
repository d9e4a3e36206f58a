import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pageWidth, radius, shadow, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { haptics } from '../../services/haptics';
import type { TabRoutes } from '../../types/navigation';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const TABS = {
  Home: { label: 'tabs.home', icon: 'tshirt-crew-outline', activeIcon: 'tshirt-crew' },
  Finder: { label: 'tabs.finder', icon: 'image-search-outline', activeIcon: 'image-search' },
  Wardrobe: { label: 'tabs.wardrobe', icon: 'wardrobe-outline', activeIcon: 'wardrobe' },
  Profile: { label: 'tabs.profile', icon: 'account-circle-outline', activeIcon: 'account-circle' },
} as const satisfies Record<keyof TabRoutes, { label: string; icon: IconName; activeIcon: IconName }>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  const plus = (
    <Tappable
      label={t('wardrobe.add')}
      style={styles.plus}
      onPress={() => {
        haptics.medium();
        navigation.navigate('AddGarment');
      }}
    >
      <Icon name="plus" size={30} color="onPrimary" />
    </Tappable>
  );

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      <View role="tablist" style={styles.places}>
        {state.routes.map(({ key, name }, index) => {
          const tab = TABS[name as keyof TabRoutes];
          const active = index === state.index;
          const color = active ? 'primaryText' : 'secondary';
          return (
            <Fragment key={key}>
              {index === state.routes.length / 2 && plus}
              <Tappable
                role="tab"
                aria-selected={active}
                label={t(tab.label)}
                style={styles.tab}
                onPress={() => {
                  haptics.light();
                  // Pages listen for this to scroll to their top.
                  navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                  navigation.navigate(name);
                }}
              >
                <Icon name={active ? tab.activeIcon : tab.icon} color={color} />
                <Text
                  variant="caption"
                  color={color}
                  centered
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                  style={styles.label}
                >
                  {t(tab.label)}
                </Text>
              </Tappable>
            </Fragment>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    alignItems: 'center',
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.card,
  },
  places: { width: '100%', maxWidth: pageWidth.reading, flexDirection: 'row', alignItems: 'center' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 56 },
  label: { maxWidth: '100%' },
  plus: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    ...shadow.floating,
  },
}));
