import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import type { TakeState } from '../../state/takeStore';
import { Caption, Column } from '../../theme/primitives';

export function SaveControls({ take }: { take: TakeState }) {
  if (take.status === 'stopped') {
    return (
      <Button
        variant="primary"
        isLarge
        icon="check"
        label="Save"
        onPress={take.saveTake}
      />
    );
  }
  return (
    <Column $gap={12}>
      <Caption $align="center">Saving your take</Caption>
      <ProgressBar progress={take.saveProgress} aria-label="Saving your take" />
    </Column>
  );
}
