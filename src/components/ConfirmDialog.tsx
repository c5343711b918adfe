import { delay } from 'es-toolkit';
import { useState } from 'react';
import Dialog from 'react-native-dialog';
import styled, { useTheme } from 'styled-components/native';
import { Column, Fill, Row, Text } from '../theme/primitives';
import type { Theme } from '../theme/themes';
import { RADII } from '../theme/tokens';
import { Button } from './Button';

const DISMISSAL_DURATION_MS = 100;

/**
 * Call between closing a dialog and closing the sheet beneath it. iOS drops the second of
 * two simultaneous dismissals, after which the navigator cannot open or close a sheet.
 */
export function waitForDialogDismissal(): Promise<void> {
  return delay(DISMISSAL_DURATION_MS);
}

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** If it returns a promise that rejects, the dialog says so and stays open. */
  onConfirm(): void | Promise<void>;
  onCancel(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  isVisible,
  ...dialogProps
}: ConfirmDialogProps) {
  // Unmounting skips the library's fade-out, during which the buttons would still take taps.
  return isVisible && <OpenDialog {...dialogProps} />;
}

function OpenDialog({
  title,
  description,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Omit<ConfirmDialogProps, 'isVisible'>) {
  const theme = useTheme();
  const [status, setStatus] = useState<'asking' | 'confirmed' | 'failed'>(
    'asking',
  );

  async function confirmAction() {
    setStatus('confirmed');
    try {
      await onConfirm();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Dialog.Container
      visible
      onBackdropPress={onCancel}
      onRequestClose={onCancel}
      {...getDialogStyles(theme)}
    >
      <Content $gap={20} role="alertdialog" aria-label={title}>
        <Column $gap={8}>
          <Text
            role="heading"
            $size="heading"
            $weight="medium"
            numberOfLines={4}
          >
            {title}
          </Text>
          <Text $color="textSecondary">{description}</Text>
          {status === 'failed' && (
            <Text role="alert" $color="danger">
              That didn’t work. Try again.
            </Text>
          )}
        </Column>
        <Row $gap={8}>
          <Fill>
            <Button variant="neutral" label={cancelLabel} onPress={onCancel} />
          </Fill>
          <Fill>
            <Button
              variant="danger"
              label={confirmLabel}
              disabled={status === 'confirmed'}
              onPress={confirmAction}
            />
          </Fill>
        </Row>
      </Content>
    </Dialog.Container>
  );
}

/** Replaces the library's styles, which follow the system's theme and not the app's. */
function getDialogStyles({ colors }: Theme) {
  return {
    contentStyle: {
      width: 300,
      margin: 0,
      padding: 0,
      borderWidth: 1,
      borderRadius: RADII.sheet,
      borderColor: colors.border,
      backgroundColor: colors.panel,
    },
    blurStyle: { backgroundColor: colors.panel },
    headerStyle: { margin: 0 },
  };
}

const Content = styled(Column)`
  padding: 20px;
`;
