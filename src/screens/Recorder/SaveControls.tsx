import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { useTakeStore } from '../../state/StoresContext';
import { Caption, Column, Fill, Row } from '../../theme/primitives';

interface SaveControlsProps {
  onSave(): void;
  onRetake(): void;
}

export function SaveControls({ onSave, onRetake }: SaveControlsProps) {
  const isSaving = useTakeStore(state => state.status === 'saving');
  const saveProgress = useTakeStore(state => state.saveProgress);

  if (!isSaving) {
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
            onPress={onSave}
          />
        </Fill>
      </Row>
    );
  }
  return (
    <Column $gap={12}>
      <Caption $align="center">Saving your take</Caption>
      <ProgressBar progress={saveProgress} aria-label="Saving your take" />
    </Column>
  );
}
