import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useTheme } from 'styled-components/native';
import { ChordsScreen } from '../screens/Chords/ChordsScreen';
import { CapoSheet } from '../screens/Chords/sheets/CapoSheet';
import { ChordEditorSheet } from '../screens/Chords/sheets/ChordEditorSheet';
import { KeySelectorSheet } from '../screens/Chords/sheets/KeySelectorSheet';
import { DetailSplitSheet } from '../screens/DetailSplit/DetailSplitSheet';
import { ExportSheet } from '../screens/Export/ExportSheet';
import { ImportSheet } from '../screens/Import/ImportSheet';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { SortSheet } from '../screens/Library/SortSheet';
import { LoopEditorSheet } from '../screens/LoopEditor/LoopEditorSheet';
import { LoopsSheet } from '../screens/Loops/LoopsSheet';
import { MetronomeSheet } from '../screens/Metronome/MetronomeSheet';
import { PlayerScreen } from '../screens/Player/PlayerScreen';
import { ProjectMenuSheet } from '../screens/ProjectMenu/ProjectMenuSheet';
import { RecorderScreen } from '../screens/Recorder/RecorderScreen';
import { RenameSheet } from '../screens/Rename/RenameSheet';
import { HistoryScreen } from '../screens/Settings/HistoryScreen';
import { HowItWorksScreen } from '../screens/Settings/HowItWorksScreen';
import { LicensesScreen } from '../screens/Settings/LicensesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SpeedAndPitchSheet } from '../screens/SpeedAndPitch/SpeedAndPitchSheet';
import { SpeedTrainerSheet } from '../screens/SpeedTrainer/SpeedTrainerSheet';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** The screen fades its backdrop, and `Sheet` slides its panel. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export function AppNavigator() {
  const { isDark } = useTheme();

  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Chords" component={ChordsScreen} />
        {/* On iOS, a swipe back that opens the discard dialog freezes the screen. */}
        <Stack.Screen
          name="Recorder"
          component={RecorderScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="HowItWorks" component={HowItWorksScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="Import" component={ImportSheet} />
          <Stack.Screen name="Sort" component={SortSheet} />
          <Stack.Screen name="ProjectMenu" component={ProjectMenuSheet} />
          <Stack.Screen name="Rename" component={RenameSheet} />
          <Stack.Screen name="Loops" component={LoopsSheet} />
          <Stack.Screen name="LoopEditor" component={LoopEditorSheet} />
          <Stack.Screen name="SpeedAndPitch" component={SpeedAndPitchSheet} />
          <Stack.Screen name="SpeedTrainer" component={SpeedTrainerSheet} />
          <Stack.Screen name="Metronome" component={MetronomeSheet} />
          <Stack.Screen name="DetailSplit" component={DetailSplitSheet} />
          <Stack.Screen name="Export" component={ExportSheet} />
          <Stack.Screen name="KeySelector" component={KeySelectorSheet} />
          <Stack.Screen name="Capo" component={CapoSheet} />
          <Stack.Screen name="ChordEditor" component={ChordEditorSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
