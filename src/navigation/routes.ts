import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MediaType } from '../domain/project';

export type RouteParams = {
  Library: undefined;
  Import: undefined;
  Sort: undefined;
  Recorder: { mediaType: MediaType };
  Settings: undefined;
  History: undefined;
  HowItWorks: undefined;
  Licenses: undefined;
  Player: { projectId: string };

  // These routes show the project that the Player has opened.
  ProjectMenu: undefined;
  Rename: undefined;
  Loops: undefined;
  LoopEditor: { loopId: string };
  SpeedAndPitch: undefined;
  SpeedTrainer: undefined;
  Metronome: undefined;
  DetailSplit: { trackId: string };
  Export: undefined;
  Chords: undefined;
  KeySelector: undefined;
  Capo: undefined;
  ChordEditor: { beatIndex: number };
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
