import { PRODUCT_NAME } from '@race-story/core';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useOpenWith } from '../hooks/useOpenWith';
import { MomentReviewScreen } from '../screens/MomentReview/MomentReviewScreen';
import { MoveMomentScreen } from '../screens/MoveMoment/MoveMomentScreen';
import { ProScreen } from '../screens/Pro/ProScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { RaceDetailScreen } from '../screens/RaceDetail/RaceDetailScreen';
import { RaceFormScreen } from '../screens/RaceForm/RaceFormScreen';
import { RacesScreen } from '../screens/Races/RacesScreen';
import { ReplayScreen } from '../screens/Replay/ReplayScreen';
import { ShareCardsScreen } from '../screens/ShareCards/ShareCardsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useSession } from '../store/session';
import { palette } from '../styles/theme';
import { linking } from './linking';
import type { RouteParams } from './routes';
import { SignedInWork } from './SignedInWork';

const Stack = createNativeStackNavigator<RouteParams>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: palette.navy, background: palette.white } };

/** The replay may be turned on its side, and a swipe from the edge drags its map, not the screen. */
const REPLAY_OPTIONS = { orientation: 'all', gestureEnabled: false, animation: 'fade' } as const;

export function RootStack() {
  const isSignedIn = useSession((session) => session.token !== null);
  const navigation = useNavigationContainerRef<RouteParams>();
  const [canNavigate, setCanNavigate] = useState(false);
  useOpenWith(navigation, canNavigate);

  // The owner's screens exist only a render after signing in.
  const checkRoutes = () => setCanNavigate(navigation.getRootState()?.routeNames.includes('Races') ?? false);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={checkRoutes}
      onStateChange={checkRoutes}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => PRODUCT_NAME }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait' }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Races" component={RacesScreen} />
            <Stack.Screen name="RaceForm" component={RaceFormScreen} />
            <Stack.Screen name="RaceDetail" component={RaceDetailScreen} />
            <Stack.Screen name="MomentReview" component={MomentReviewScreen} />
            <Stack.Screen name="MoveMoment" component={MoveMomentScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Replay" component={ReplayScreen} options={REPLAY_OPTIONS} />
            <Stack.Screen name="ShareCards" component={ShareCardsScreen} />
            <Stack.Screen name="Pro" component={ProScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
      {isSignedIn && canNavigate && <SignedInWork navigation={navigation} />}
    </NavigationContainer>
  );
}
