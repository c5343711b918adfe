import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import type { TakeState } from '../../state/takeStore';
import { Caption, Column, Fill, Row } from '../../theme/primitives';

interface SaveControlsProps {
  take: TakeState;
  onRetake(): void;
}

export function SaveControls({ take, onRetake }: SaveControlsProps) {
  if (take.status === 'stopped') {
    return (
      <Row $gap={8}>
        <Button
          variant="neutral"
          isLarge
          icon="restart"
          label="Retake"
          onPress={onRetake}
        />
        <Fill>
          <Button
            variant="primary"
            isLarge
            icon="check"
            label="Save"
            onPress={take.saveTake}
          />
        </Fill>
      </Row>
    );
  }
  return (
    <Column $gap={12}>
      <Caption $align="center">Saving your take</Caption>
      <ProgressBar progress={take.saveProgress} aria-label="Saving your take" />
    </Column>
  );
}
