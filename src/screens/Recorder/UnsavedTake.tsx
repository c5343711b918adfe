import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { RecorderLayout } from './RecorderLayout';

/** A take from before the Recorder opened. Saving or discarding it needs no permission. */
export function UnsavedTake({ onRetake }: { onRetake(): void }) {
  return (
    <RecorderLayout onRetake={onRetake}>
      <EmptyState
        illustration={
          <Icon name="file-music-outline" color="warning" size={64} />
        }
        title="You have an unsaved take"
        description="Partwise closed before it was saved. Save it as a project, or record it again."
      />
    </RecorderLayout>
  );
}
