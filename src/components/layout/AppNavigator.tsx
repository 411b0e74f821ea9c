import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { Routes } from '../../config/routes';
import { colors } from '../../config/theme';
import { CloudProvider } from '../account/CloudProvider';
import { SignInScreen } from '../account/SignInScreen';
import { CourseDetailScreen } from '../course/CourseDetailScreen';
import { CourseInfoScreen } from '../course/CourseInfoScreen';
import { StageEditorScreen } from '../editor/StageEditorScreen';
import { GenerateScreen } from '../generate/GenerateScreen';
import { HomeScreen } from '../home/HomeScreen';
import { LessonScreen } from '../lesson/LessonScreen';
import { PlayerScreen } from '../player/PlayerScreen';
import { ResultsScreen } from '../results/ResultsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { OverlayHost } from './OverlayHost';
import { RouteFrame } from './RouteFrame';

const Stack = createNativeStackNavigator<Routes>();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.sheet },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // From iOS 26 a swipe anywhere would go back, and take over every drag. The edge swipe stays.
  fullScreenGestureEnabled: false,
} as const;

const frameRoute = ({ children }: { children: ReactNode }) => (
  <RouteFrame>{children}</RouteFrame>
);

// Metro loads a module at its first use, so `getComponent` keeps all but Home out of the launch.
export function AppNavigator() {
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <CloudProvider>
          <Stack.Navigator
            screenOptions={SCREEN_OPTIONS}
            screenLayout={frameRoute}
          >
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen
              name="CourseInfo"
              getComponent={() => CourseInfoScreen}
            />
            <Stack.Screen
              name="CourseDetail"
              getComponent={() => CourseDetailScreen}
            />
            <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
            <Stack.Screen
              name="StageEditor"
              getComponent={() => StageEditorScreen}
            />
            <Stack.Screen name="Player" getComponent={() => PlayerScreen} />
            <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
            <Stack.Screen name="Generate" getComponent={() => GenerateScreen} />
            <Stack.Screen name="Results" getComponent={() => ResultsScreen} />
          </Stack.Navigator>
        </CloudProvider>
      </OverlayHost>
    </NavigationContainer>
  );
}
