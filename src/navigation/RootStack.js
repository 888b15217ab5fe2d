import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import AndroidButtons from './AndroidButtons';
import { followDraft, initialStack, stepListeners } from './draftStack';
import SessionGate from './SessionGate';
import TabNavigator from './TabNavigator';
import useBrowserBack from './useBrowserBack';
import useLaunch from './useLaunch';
import { ROUTES } from '../data/routes';
import { STEP, toneOfStep } from '../data/steps';
import CopingFormScreen from '../screens/copings/CopingFormScreen';
import CopingManagerScreen from '../screens/copings/CopingManagerScreen';
import RecordScreen from '../screens/records/RecordScreen';
import WipeScreen from '../screens/records/WipeScreen';
import CopingPickScreen from '../screens/session/CopingPickScreen';
import GuideScreen from '../screens/session/GuideScreen';
import RecheckScreen from '../screens/session/RecheckScreen';
import SessionResultScreen from '../screens/session/SessionResultScreen';
import StrengthScreen from '../screens/session/StrengthScreen';
import useReduceMotion from '../stores/reduceMotion';
import { DAY, NIGHT } from '../theme/colors';
import { SLIDE_MS } from '../theme/motion';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: DAY.ground[0] } };
const TITLE = { formatter: () => 'Coping Skills' };
// Only these take a duration on iOS. Android's other slides last 400 ms, and outlast the tap shield.
const [SLIDE_UP, SLIDE_IN] =
  Platform.OS === 'ios'
    ? ['slide_from_bottom', 'simple_push']
    : ['ios_from_right', 'ios_from_right'];
// The swipe would fight taps, strokes and the slider.
const NO_SWIPE = { gestureEnabled: false };
// It follows another night screen, so in a browser it fades in from night.
const RESULT_OPTIONS = { ...NO_SWIPE, contentStyle: { backgroundColor: NIGHT.ground[1] } };

const gateSession = ({ route, children }) => (
  <SessionGate routeKey={route.key}>{children}</SessionGate>
);

export default function RootStack() {
  const navigation = useNavigationContainerRef();
  const reduceMotion = useReduceMotion();
  const [initialState] = useState(initialStack);
  useLaunch();
  useBrowserBack(navigation);
  useEffect(() => followDraft(navigation), [navigation]);

  const optionsFor = ({ route }) => {
    const slide = route.name === STEP.STRENGTH ? SLIDE_UP : SLIDE_IN;
    return {
      headerShown: false,
      animation: reduceMotion ? 'fade' : slide,
      animationDuration: SLIDE_MS,
      fullScreenGestureEnabled: false,
      // iOS 27 ignores an app-wide status bar style, so each screen has its own.
      statusBarStyle: toneOfStep(route.name).statusBar,
    };
  };

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      theme={THEME}
      documentTitle={TITLE}
    >
      <AndroidButtons />
      <Stack.Navigator screenOptions={optionsFor}>
        <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
        <Stack.Group screenLayout={gateSession}>
          <Stack.Screen
            name={STEP.STRENGTH}
            component={StrengthScreen}
            listeners={stepListeners}
            options={NO_SWIPE}
          />
          <Stack.Screen name={STEP.COPING} component={CopingPickScreen} listeners={stepListeners} />
          <Stack.Screen name={STEP.GUIDE} component={GuideScreen} listeners={stepListeners} />
          <Stack.Screen
            name={STEP.RECHECK}
            component={RecheckScreen}
            listeners={stepListeners}
            options={NO_SWIPE}
          />
          <Stack.Screen
            name={STEP.RESULT}
            component={SessionResultScreen}
            options={RESULT_OPTIONS}
          />
        </Stack.Group>
        <Stack.Screen name={ROUTES.MANAGER} component={CopingManagerScreen} />
        <Stack.Screen name={ROUTES.COPING_FORM} component={CopingFormScreen} />
        <Stack.Screen name={ROUTES.RECORD} component={RecordScreen} />
        <Stack.Screen name={ROUTES.WIPE} component={WipeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
