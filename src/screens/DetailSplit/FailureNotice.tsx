import { Notice } from '../../components/Notice';
import type { UserError } from '../../domain/errors';
import { OfflineError } from '../../domain/offlineError';
import type { SplittableKind } from '../../domain/tracks';
import { findModel } from '../../state/modelStore';
import { useModelStore } from '../../state/StoresContext';

interface FailureNoticeProps {
  kind: SplittableKind;
  splitError?: UserError | null;
}

/** Says why the model for `kind` did not download, or else why the split failed. */
export function FailureNotice({ kind, splitError }: FailureNoticeProps) {
  const downloadError = useModelStore(state => {
    const model = findModel(state, kind);
    return model ? state.downloads[model.id]?.error : state.manifestError;
  });
  const error = downloadError ?? splitError;
  if (!error) {
    return null;
  }

  const { message, detail } = error;
  return error instanceof OfflineError ? (
    <Notice color="warning" icon="wifi-off" message={message} />
  ) : (
    <Notice message={message} detail={detail} />
  );
}
