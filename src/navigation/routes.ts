import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PhotoKind } from '../types';

export type RootStackParams = {
  Home: undefined;
  Capture: { kind: PhotoKind } | undefined;
  Camera: { kind: PhotoKind };
  DesignBuilder: { isVariation: boolean } | undefined;
  Generating: { designId: string };
  Result: { designId: string };
  SendBrief: { designId: string };
  Gallery: undefined;
  Compare: { firstDesignId: string; secondDesignId: string };
  Store: { isCreditRequired: boolean } | undefined;
  Settings: undefined;
  ContactSupport: undefined;
  Legal: { document: 'privacy' | 'terms' };
};

export type RouteName = keyof RootStackParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
