import { delay, noop } from 'es-toolkit';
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
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog cannot be dismissed while a returned promise is pending, and reports its rejection. */
  onConfirm(): void | Promise<void>;
  onCancel(): void;
}

/**
 * Asks before an action that cannot be undone. The caller closes it by unmounting it, which
 * skips the library's fade-out, during which the buttons would still take taps.
 */
export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const theme = useTheme();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isPending = status === 'pending';
  const dismissDialog = isPending ? noop : onCancel;

  async function confirmAction() {
    setStatus('pending');
    try {
      await onConfirm();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Dialog.Container
      visible
      onBackdropPress={dismissDialog}
      onRequestClose={dismissDialog}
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
            <Button
              variant="neutral"
              label={cancelLabel}
              disabled={isPending}
              onPress={onCancel}
            />
          </Fill>
          <Fill>
            <Button
              variant="danger"
              label={confirmLabel}
              disabled={isPending}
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
