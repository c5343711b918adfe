import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import type { ScreenProps } from '../../navigation/routes';
import { useLibraryStore } from '../../state/StoresContext';
import { Fill, Row, Screen } from '../../theme/primitives';
import { LibraryHeader } from './LibraryHeader';
import { ProjectList } from './ProjectList';
import { SearchBar } from './SearchBar';
import { UnsavedTakeNotice } from './UnsavedTakeNotice';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const hasProjects = useLibraryStore(state => state.projects.length > 0);
  const [query, setQuery] = useState('');

  function openImportSheet() {
    // A query would hide the new project on return.
    setQuery('');
    navigation.navigate('Import');
  }

  function openRecorder() {
    setQuery('');
    navigation.navigate('Recorder', { mediaType: 'audio' });
  }

  return (
    <Screen>
      <LibraryHeader onAdd={openImportSheet}>
        {hasProjects && <SearchBar query={query} onChangeQuery={setQuery} />}
      </LibraryHeader>
      <UnsavedTakeNotice />
      {hasProjects ? (
        <ProjectList query={query} onClearQuery={() => setQuery('')} />
      ) : (
        <EmptyState
          illustration={<Logo width={128} />}
          title="No projects yet — import or record a song"
          description="Split it into six parts, slow it down and loop the hard bits. Your audio stays on this phone."
        >
          <Row $gap={8}>
            <Fill>
              <Button
                variant="primary"
                isLarge
                icon="tray-arrow-down"
                label="Import"
                onPress={openImportSheet}
              />
            </Fill>
            <Fill>
              <Button
                isLarge
                icon="microphone-outline"
                label="Record"
                onPress={openRecorder}
              />
            </Fill>
          </Row>
        </EmptyState>
      )}
    </Screen>
  );
}
