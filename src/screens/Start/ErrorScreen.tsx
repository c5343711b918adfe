import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen } from '../../theme/primitives';

interface ErrorScreenProps {
  title: string;
  description: string;
  actionLabel: string;
  onAction(): void;
}

export function ErrorScreen({
  title,
  description,
  actionLabel,
  onAction,
}: ErrorScreenProps) {
  return (
    <Screen>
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
    </Screen>
  );
}
