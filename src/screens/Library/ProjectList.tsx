import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { DeleteProjectDialog } from '../../components/DeleteProjectDialog';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import type { Project } from '../../domain/project';
import { Divider } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { ProjectRow } from './ProjectRow';
import { useMatchingProjects } from './useMatchingProjects';

interface ProjectListProps {
  query: string;
  onClearQuery(): void;
}

export function ProjectList({ query, onClearQuery }: ProjectListProps) {
  const insets = useSafeAreaInsets();
  // Deferred, because a search or a new order replaces every row.
  const { pattern, matches } = useDeferredValue(useMatchingProjects(query));
  const [projectToDelete, setProjectToDelete] = useState<Project | null>(null);
  const listRef = useRef<FlatList>(null);

  // The best matches come first.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <FlatList
        ref={listRef}
        data={matches}
        windowSize={3}
        initialNumToRender={8}
        maxToRenderPerBatch={3}
        renderItem={({ item }) => (
          <ProjectRow project={item} onDelete={setProjectToDelete} />
        )}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <EmptyState
            illustration={
              <Icon name="magnify" color="textSecondary" size={48} />
            }
            title="No matching songs"
            description={`No title in your library is like “${pattern}”.`}
          >
            <Button label="Show all songs" onPress={onClearQuery} />
          </EmptyState>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {projectToDelete && (
        <DeleteProjectDialog
          project={projectToDelete}
          onClose={() => setProjectToDelete(null)}
        />
      )}
    </>
  );
}

const RowDivider = styled(Divider)`
  margin: 0 ${SCREEN_MARGIN}px;
`;
