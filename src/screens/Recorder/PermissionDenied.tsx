import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import type { PermissionName } from '../../services/permissions';
import { useServices } from '../../state/StoresContext';

export function PermissionDenied({
  names,
}: {
  names: readonly PermissionName[];
}) {
  const { permissions } = useServices();
  const subject = names.join(' and ');

  return (
    <EmptyState
      illustration={
        <Icon
          name={
            names.includes('camera') ? 'video-off-outline' : 'microphone-off'
          }
          color="textSecondary"
          size={64}
        />
      }
      title={`Allow ${subject} access`}
      description={`Partwise needs the ${subject} to record. Recordings stay on this phone.`}
    >
      <Button
        variant="primary"
        isLarge
        icon="cog-outline"
        label="Open Settings"
        onPress={() => permissions.openSettings()}
      />
    </EmptyState>
  );
}
