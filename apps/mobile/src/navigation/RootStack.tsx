import { PRODUCT_NAME } from '@race-story/core';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RacesScreen } from '../screens/Races/RacesScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useSession } from '../store/session';
import { palette } from '../styles/theme';
import { linking } from './linking';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: palette.navy, background: palette.white } };

export function RootStack() {
  const isSignedIn = useSession((session) => session.token !== null);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ formatter: () => PRODUCT_NAME }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Races" component={RacesScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
