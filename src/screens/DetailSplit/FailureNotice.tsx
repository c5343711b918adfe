import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import type { UserError } from '../../domain/errors';
import { OfflineError } from '../../domain/offlineError';
import type { SplittableKind } from '../../domain/tracks';
import { findModel } from '../../state/modelStore';
import { useModelStore } from '../../state/StoresContext';

interface FailureNoticeProps {
  kind: SplittableKind;
  splitError?: UserError | null;
  /** Shown while there is no error. A small phone has room for only one notice. */
  fallback: ReactNode;
}

/** Says why the model for `kind` did not download or update, or else why the split failed. */
export function FailureNotice({
  kind,
  splitError,
  fallback,
}: FailureNoticeProps) {
  const model = useModelStore(state => findModel(state, kind));
  const downloadError = useModelStore(state =>
    model ? state.downloads[model.id]?.error : state.manifestError,
  );
  const error = downloadError ?? splitError;
  if (!error) {
    return fallback;
  }

  const { message, detail } = error;
  return error instanceof OfflineError ? (
    <Notice
      color="warning"
      icon="wifi-off"
      message={
        model?.status === 'ready'
          ? 'Connect to update this model; the current one still works'
          : message
      }
    />
  ) : (
    <Notice message={message} detail={detail} />
  );
}
