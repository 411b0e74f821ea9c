import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { Routes } from '../../config/routes';
import { colors } from '../../config/theme';
import { CourseDetailScreen } from '../course/CourseDetailScreen';
import { CourseInfoScreen } from '../course/CourseInfoScreen';
import { HomeScreen } from '../home/HomeScreen';
import { LessonScreen } from '../lesson/LessonScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { OverlayHost } from './OverlayHost';
import { RouteFrame } from './RouteFrame';

const Stack = createNativeStackNavigator<Routes>();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.sheet },
};

const frameRoute = ({ children }: { children: ReactNode }) => (
  <RouteFrame>{children}</RouteFrame>
);

// Metro loads a module at its first use, so `getComponent` keeps all but Home out of the launch.
export function AppNavigator() {
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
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
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
