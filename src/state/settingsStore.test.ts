import { createMemorySettingsStorage } from '../../dev/testing/fakeDevices';
import { loadSettingsStore } from './settingsStore';

async function loadSettings(storedValue: string) {
  const settingsStorage = createMemorySettingsStorage();
  await settingsStorage.setItem('settings', storedValue);
  return (await loadSettingsStore(settingsStorage)).getState();
}

test('the settings that version 1.0.0 stored are loaded', async () => {
  const state = {
    theme: 'light',
    exportFormat: 'wav',
    chordMode: 'numbers',
    chordInstrument: 'piano',
    sortOrder: 'title',
  };

  const settings = await loadSettings(JSON.stringify({ state, version: 0 }));

  expect(settings).toMatchObject(state);
});

test('a truncated value gives the defaults', async () => {
  const settings = await loadSettings('{"state":{"theme":"li');

  expect(settings).toMatchObject({ theme: 'dark', exportFormat: 'm4a' });
});
