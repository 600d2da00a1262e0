import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SystemPaletteProvider } from '../context/PaletteContext';
import { useIsMotionReduced } from '../context/ReducedMotionContext';
import { useServices } from '../context/ServicesContext';
import { commonStrings } from '../constants/strings';
import { useStore } from '../hooks/useStore';
import { CameraScreen } from '../screens/Camera/CameraScreen';
import { HelpScreen } from '../screens/Help/HelpScreen';
import { ObjectSearchScreen } from '../screens/ObjectSearch/ObjectSearchScreen';
import { PermissionScreen } from '../screens/Permission/PermissionScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { palettes } from '../theme/palettes';

const Stack = createNativeStackNavigator();

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palettes.dark.background },
};

function renderWithSystemPalette({ children }) {
  return <SystemPaletteProvider>{children}</SystemPaletteProvider>;
}

export function RootNavigator() {
  const { permission, settings, guidance } = useServices();
  const permissionStatus = useStore(permission).status;
  const areSettingsLoaded = useStore(settings).isLoaded;
  const isGuidanceLoaded = useStore(guidance).isLoaded;
  const screenOptions = {
    title: commonStrings.appName,
    headerShown: false,
    animation: useIsMotionReduced() ? 'none' : 'fade',
    animationDuration: 200,
  };

  // The first phrase needs the stored rate, and the camera the stored lens.
  if (!permissionStatus || !areSettingsLoaded || !isGuidanceLoaded) {
    return null;
  }
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={screenOptions}>
        {permissionStatus === 'granted' ? (
          <>
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Group screenLayout={renderWithSystemPalette}>
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen
                name="ObjectSearch"
                component={ObjectSearchScreen}
              />
              <Stack.Screen name="Help" component={HelpScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Permission" component={PermissionScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
