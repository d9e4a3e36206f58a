import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { TabBar } from '../components/navigation/TabBar';
import { TabScene } from '../components/navigation/TabScene';
import { APP_NAME, webAddresses } from '../constants/addresses';
import { useArrival } from '../hooks/useArrival';
import { useIsRtl } from '../hooks/useIsRtl';
import { useTheme } from '../hooks/useTheme';
import { useSession } from '../services/session';
import { useSettings } from '../services/settings';
import type { Routes, TabRoutes } from '../types/navigation';
import { AddGarmentScreen } from './AddGarmentScreen';
import { BodyPhotoScreen } from './BodyPhotoScreen';
import { CreditsScreen } from './CreditsScreen';
import { DeleteDataScreen } from './DeleteDataScreen';
import { FavoritesScreen } from './FavoritesScreen';
import { FinderScreen } from './FinderScreen';
import { GarmentScreen } from './GarmentScreen';
import { GeneratingScreen } from './GeneratingScreen';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { LanguageScreen } from './LanguageScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PasteLinkScreen } from './PasteLinkScreen';
import { PermissionScreen } from './PermissionScreen';
import { ProductScreen } from './ProductScreen';
import { ProfileScreen } from './ProfileScreen';
import { ResultScreen } from './ResultScreen';
import { SearchScreen } from './SearchScreen';
import { ServerScreen } from './ServerScreen';
import { SignInScreen } from './SignInScreen';
import { WardrobeScreen } from './WardrobeScreen';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();
const NO_HEADER = { headerShown: false };

function Tabs(): ReactElement {
  useArrival();
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Finder" component={FinderScreen} />
      <Tab.Screen name="Wardrobe" component={WardrobeScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const { colors, dark } = useTheme();
  const rightToLeft = useIsRtl();
  const signedIn = useSession(({ token }) => token !== null);
  const guestStart = useSettings(({ onboarded }) => (onboarded ? 'SignIn' : 'Onboarding'));
  const base = dark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={webAddresses}
      direction={rightToLeft ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => APP_NAME }}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
    >
      <Stack.Navigator initialRouteName={signedIn ? 'Tabs' : guestStart} screenOptions={NO_HEADER}>
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="BodyPhoto" component={BodyPhotoScreen} />
            <Stack.Screen name="AddGarment" component={AddGarmentScreen} />
            <Stack.Screen name="PasteLink" component={PasteLinkScreen} />
            <Stack.Screen name="Generating" component={GeneratingScreen} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="Garment" component={GarmentScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Product" component={ProductScreen} />
            <Stack.Screen name="Favorites" component={FavoritesScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
            <Stack.Screen name="Permission" component={PermissionScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="Server" component={ServerScreen} />
          </>
        )}
        <Stack.Screen name="Language" component={LanguageScreen} navigationKey={String(signedIn)} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
