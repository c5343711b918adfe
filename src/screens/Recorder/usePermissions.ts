import { useEffect, useState } from 'react';
import type { PermissionName } from '../../services/permissions';
import { useServices } from '../../state/StoresContext';
import { useAppStateChange } from '../../state/useAppStateChange';

/**
 * Requests `names` on mount, and checks them again on return from the system's settings.
 * Returns the denied ones, or null while the prompts are open.
 */
export function usePermissions(
  names: readonly PermissionName[],
): PermissionName[] | null {
  const { permissions } = useServices();
  const [deniedNames, setDeniedNames] = useState<PermissionName[] | null>(null);

  useEffect(() => {
    findDeniedNames(names, name => permissions.requestPermission(name)).then(
      setDeniedNames,
    );
  }, [names, permissions]);

  useAppStateChange('active', () => {
    // Dismissing a prompt also activates the app, possibly before the next prompt.
    if (deniedNames !== null) {
      findDeniedNames(names, name => permissions.hasPermission(name)).then(
        setDeniedNames,
      );
    }
  });

  return deniedNames;
}

/** Checks in sequence, because the system shows one prompt at a time. A failed check is a denial. */
async function findDeniedNames(
  names: readonly PermissionName[],
  isGranted: (name: PermissionName) => Promise<boolean>,
) {
  const deniedNames: PermissionName[] = [];
  for (const name of names) {
    if (!(await isGranted(name).catch(() => false))) {
      deniedNames.push(name);
    }
  }
  return deniedNames;
}
