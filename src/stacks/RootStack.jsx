import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect} from 'react';
import {useEngine, useSnapshot} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {GoalScreen} from '../screens/goal/GoalScreen';
import {GuidedStartScreen} from '../screens/onboarding/GuidedStartScreen';
import {PermissionStepScreen} from '../screens/onboarding/PermissionStepScreen';
import {WelcomeScreen} from '../screens/onboarding/WelcomeScreen';
import {PaceScreen} from '../screens/pace/PaceScreen';
import {PauseRulesScreen} from '../screens/pauseRules/PauseRulesScreen';
import {ProScreen} from '../screens/pro/ProScreen';
import {HelpScreen} from '../screens/settings/HelpScreen';
import {LanguageScreen} from '../screens/settings/LanguageScreen';
import {PermissionsScreen} from '../screens/settings/PermissionsScreen';
import {PrivacyScreen} from '../screens/settings/PrivacyScreen';
import {ShortcutsScreen} from '../screens/settings/ShortcutsScreen';
import {TabStack} from './TabStack';

const Stack = createNativeStackNavigator();
// Each step is its own route, so a double tap on Next does not push the next step twice.
const getStepId = ({params}) => String(params.stepIndex);

/** Returns to Home each time the widget is tapped. */
function useHomeRequests(navigationRef) {
  const homeRequestCount = useSnapshot('system', snapshot => snapshot.homeRequestCount);
  useEffect(() => {
    if (homeRequestCount === 0 || !navigationRef.isReady()) return;
    const isOnboarding = !navigationRef.getRootState().routeNames.includes('Tabs');
    if (!isOnboarding) navigationRef.navigate('Tabs', {screen: 'Home'}, {pop: true});
  }, [navigationRef, homeRequestCount]);
}

export function RootStack() {
  const {scheme, colors} = useTheme();
  const isOnboardingComplete = useEngine(({config}) => config.settings.isOnboardingComplete);
  const navigationRef = useNavigationContainerRef();
  useHomeRequests(navigationRef);
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabStack} />
            <Stack.Screen name="Pace" component={PaceScreen} />
            <Stack.Screen name="PauseRules" component={PauseRulesScreen} />
            <Stack.Screen name="Goal" component={GoalScreen} />
            <Stack.Screen name="Pro" component={ProScreen} />
            <Stack.Screen name="Permissions" component={PermissionsScreen} />
            <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen
              name="PermissionStep"
              component={PermissionStepScreen}
              getId={getStepId}
            />
            <Stack.Screen name="GuidedStart" component={GuidedStartScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
