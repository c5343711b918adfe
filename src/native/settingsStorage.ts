import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '../services/settingsStorage';

export const settingsStorage: SettingsStorage = createAsyncStorage('settings');
