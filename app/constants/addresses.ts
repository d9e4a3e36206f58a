import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from '../types/navigation';

export const APP_NAME = 'AI Clothes Try On';

/** Gives a browser its back button and reloads. Pages lie under /app, clear of the API's routes. */
export const webAddresses: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'app/welcome',
      SignIn: 'app/sign-in',
      Language: 'app/language',
      Tabs: { screens: { Home: 'app/try-on', Finder: 'app/finder', Wardrobe: 'app/wardrobe', Profile: 'app/profile' } },
      BodyPhoto: 'app/photo',
      AddGarment: 'app/add',
      PasteLink: 'app/link/:purpose',
      Generating: 'app/generating',
      Result: 'app/result/:tryOnId',
      Garment: 'app/garment/:garmentId',
      Search: 'app/search/:searchId',
      Product: 'app/product/:hitId',
      Favorites: 'app/favorites',
      History: 'app/history',
      Credits: 'app/credits',
      DeleteData: 'app/delete',
    },
  },
};
