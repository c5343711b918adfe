import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAutosaveStore, useSettingsStore } from '../state/StoresContext';
import { Button } from './Button';
import { Notice } from './Notice';

/** Shown below every screen while the latest edits or settings could not be stored. */
export function AutosaveNotice() {
  const autosave = useAutosaveStore(state => state);
  const settings = useSettingsStore(state => state);
  const insets = useSafeAreaInsets();
  if (!autosave.hasFailed && !settings.hasSaveFailed) {
    return null;
  }

  function retryWrites() {
    autosave.flushEdits();
    settings.saveSettings();
  }

  return (
    <Frame style={{ paddingBottom: insets.bottom + 8 }}>
      <Notice
        message="Your latest changes aren’t saved"
        detail="Free some storage on this phone, then try again."
      >
        <Button icon="refresh" label="Retry" onPress={retryWrites} />
      </Notice>
    </Frame>
  );
}

const Frame = styled.View`
  padding: 8px;
  background-color: ${({ theme }) => theme.colors.background};
`;
