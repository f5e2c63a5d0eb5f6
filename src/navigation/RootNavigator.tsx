import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FeedbackProvider } from '../components/feedback/FeedbackProvider/FeedbackProvider';
import { CameraScreen } from '../screens/Camera/Camera';
import { CaptureScreen } from '../screens/Capture/Capture';
import { CompareScreen } from '../screens/Compare/Compare';
import { ContactSupportScreen } from '../screens/ContactSupport/ContactSupport';
import { DesignBuilderScreen } from '../screens/DesignBuilder/DesignBuilder';
import { GalleryScreen } from '../screens/Gallery/Gallery';
import { GeneratingScreen } from '../screens/Generating/Generating';
import { HomeScreen } from '../screens/Home/Home';
import { LegalScreen } from '../screens/Legal/Legal';
import { ResultScreen } from '../screens/Result/Result';
import { SendBriefScreen } from '../screens/SendBrief/SendBrief';
import { SettingsScreen } from '../screens/Settings/Settings';
import { StoreScreen } from '../screens/Store/Store';
import { colors } from '../theme';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

/** From iOS 26 the back swipe starts anywhere, which would take drags away from a divider. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <FeedbackProvider>
      <StatusBar barStyle="light-content" />
      <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="DesignBuilder" component={DesignBuilderScreen} />
          <Stack.Screen
            name="Generating"
            component={GeneratingScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen
            name="Result"
            component={ResultScreen}
            options={{ ...EDGE_SWIPE_ONLY, animation: 'fade' }}
          />
          <Stack.Screen name="SendBrief" component={SendBriefScreen} />
          <Stack.Screen name="Gallery" component={GalleryScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="Store" component={StoreScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ContactSupport" component={ContactSupportScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </FeedbackProvider>
  );
}
