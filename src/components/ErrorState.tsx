import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';

export interface ErrorStateProps {
  title: string;
  description?: string;
  actionLabel?: string;
  onAction(): void;
}

/** Fills the space of content that failed to load. */
export function ErrorState({
  title,
  description,
  actionLabel = 'Retry',
  onAction,
}: ErrorStateProps) {
  return (
    <EmptyState
      illustration={
        <Icon name="alert-circle-outline" color="danger" size={64} />
      }
      title={title}
      description={description}
    >
      <Button
        variant="primary"
        isLarge
        icon="refresh"
        label={actionLabel}
        onPress={onAction}
      />
    </EmptyState>
  );
}
