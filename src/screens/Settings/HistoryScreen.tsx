import { useCallback } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { HistoryAction, HistoryEntry } from '../../domain/history';
import { formatDateTime } from '../../format/dates';
import type { ScreenProps } from '../../navigation/routes';
import { findProject } from '../../state/libraryStore';
import { useLibraryStore, useStores } from '../../state/StoresContext';
import { useAsyncValue } from '../../state/useAsyncValue';
import { Divider, Screen } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';

const MAX_ENTRY_COUNT = 500;

const ACTIONS: Record<HistoryAction, { label: string; icon: IconName }> = {
  opened: { label: 'Opened', icon: 'play-circle-outline' },
  separated: { label: 'Separated', icon: 'waveform' },
  exported: { label: 'Exported', icon: 'export-variant' },
  detail_split: { label: 'Split in detail', icon: 'call-split' },
};

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const insets = useSafeAreaInsets();
  const { repository } = useStores().context;
  const [history, reloadHistory] = useAsyncValue(
    useCallback(() => repository.listHistory(MAX_ENTRY_COUNT), [repository]),
  );

  function openProject(projectId: string) {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Library' }, { name: 'Player', params: { projectId } }],
    });
  }

  function renderContent() {
    if (history.status === 'loading') {
      return <LoadingState label="Loading history" />;
    }
    if (history.status === 'failed') {
      return (
        <ErrorState
          title="History couldn’t be loaded"
          onAction={reloadHistory}
        />
      );
    }
    if (history.value.length === 0) {
      return (
        <EmptyState
          illustration={<Icon name="history" color="textSecondary" size={56} />}
          title="No history yet"
          description="Songs that you open, separate or export will be listed here."
        />
      );
    }
    return (
      <FlatList
        data={history.value}
        renderItem={({ item }) => (
          <HistoryRow
            entry={item}
            onPress={() => openProject(item.projectId)}
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom,
        }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="History" />
      {renderContent()}
    </Screen>
  );
}

function HistoryRow({
  entry,
  onPress,
}: {
  entry: HistoryEntry;
  onPress(): void;
}) {
  const title = useLibraryStore(
    state => findProject(state, entry.projectId)?.title ?? '',
  );
  const { label, icon } = ACTIONS[entry.action];
  return (
    <ListRow
      leading={<Icon name={icon} color="accent" />}
      title={title}
      subtitle={`${label} · ${formatDateTime(entry.at)}`}
      onPress={onPress}
    />
  );
}
