import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useRuntime } from '../hooks/useRuntime';
import { useSystemBack } from '../hooks/useSystemBack';
import { Guide } from '../screens/Guide/Guide';
import { Home } from '../screens/Home/Home';
import { Memo } from '../screens/Memo/Memo';
import { PastGuides } from '../screens/PastGuides/PastGuides';
import { PhotoAccess } from '../screens/PhotoAccess/PhotoAccess';
import { Plan } from '../screens/Plan/Plan';
import { Privacy } from '../screens/Privacy/Privacy';
import { CrashBoundary } from '../screens/Recovery/CrashBoundary';
import { Reminder } from '../screens/Reminder/Reminder';
import { Settings } from '../screens/Settings/Settings';
import { Welcome } from '../screens/Welcome/Welcome';
import { Working } from '../screens/Working/Working';
import { Zoom } from '../screens/Zoom/Zoom';
import { colors } from '../styles/theme';
import { resumedRoutes } from './resumedRoutes';
import type { Routes } from './routes';
import { SharedInPictures } from './SharedInPictures';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.backdropTop },
};

export function AppNavigator() {
  const { stores } = useRuntime();
  const [firstRoutes, setFirstRoutes] = useState(() => resumedRoutes(stores));
  const animation = useReducedMotion() ? 'none' : 'ios_from_right';
  useSystemBack();

  /** Or the next launch would reopen the very screen that crashed. */
  function forgetPlace() {
    stores.guide.getState().close();
    stores.ask.getState().cancel();
    setFirstRoutes(['Home']);
  }

  return (
    <CrashBoundary onCrash={forgetPlace}>
      <NavigationContainer
        theme={THEME}
        documentTitle={{ enabled: false }}
        initialState={{ routes: firstRoutes.map(name => ({ name })) }}
      >
        {/* An unsteady hand near the edge must not swipe a screen away. */}
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            gestureEnabled: false,
            animation,
          }}
        >
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="Welcome" component={Welcome} />
          <Stack.Screen name="Plan" component={Plan} />
          <Stack.Screen name="PhotoAccess" component={PhotoAccess} />
          <Stack.Screen name="Reminder" component={Reminder} />
          <Stack.Screen name="Working" component={Working} />
          <Stack.Screen name="Guide" component={Guide} />
          <Stack.Screen name="Zoom" component={Zoom} />
          <Stack.Screen name="Memo" component={Memo} />
          <Stack.Screen name="PastGuides" component={PastGuides} />
          <Stack.Screen name="Settings" component={Settings} />
          <Stack.Screen name="Privacy" component={Privacy} />
        </Stack.Navigator>
        <SharedInPictures />
      </NavigationContainer>
    </CrashBoundary>
  );
}
