import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PickPurpose, PictureSource } from './pictures';

export type TabRoutes = {
  Home: undefined;
  Finder: undefined;
  Wardrobe: undefined;
  Profile: undefined;
};

export type Routes = {
  Onboarding: undefined;
  SignIn: undefined;
  Server: undefined;
  Language: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  BodyPhoto: undefined;
  AddGarment: undefined;
  PasteLink: { purpose: 'tryOn' | 'wardrobe' };
  /** A new order, or a try-on that the server already has. */
  Generating: { orderId?: string; tryOnId?: string };
  Result: { tryOnId: string };
  Garment: { garmentId: string };
  Search: { searchId: string };
  Product: { hitId: string };
  Favorites: undefined;
  History: undefined;
  Credits: undefined;
  DeleteData: undefined;
  Permission: { source: PictureSource; purpose: PickPurpose };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
