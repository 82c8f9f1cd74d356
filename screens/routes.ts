import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Library: undefined;
  Import: undefined;
  Processing: { songId: string };
  Player: { songId: string };
  Chords: { songId: string };
  Export: { songId: string };
  Settings: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
