import { useEffect } from 'react';
import styled from 'styled-components/native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import {
  DETAIL_MODEL_NAMES,
  type DetailModel,
  type DetailModelStatus,
} from '../../domain/detailModel';
import type { SplittableKind } from '../../domain/tracks';
import { formatSize } from '../../format/numbers';
import { findModel, findUpdate } from '../../state/modelStore';
import { useModelStore } from '../../state/StoresContext';
import {
  Caption,
  Column,
  Fill,
  NumericText,
  Row,
  Text,
} from '../../theme/primitives';
import { RADII } from '../../theme/tokens';

const STATUS_BADGES: Record<DetailModelStatus, BadgeProps> = {
  absent: { label: 'Not downloaded', color: 'textSecondary' },
  downloading: { label: 'Downloading', color: 'warning' },
  ready: { label: 'Downloaded', color: 'success', icon: 'check' },
  failed: { label: 'Failed', color: 'danger', icon: 'alert-circle-outline' },
};

const UPDATING_BADGE: BadgeProps = { label: 'Updating', color: 'warning' };

/** The model that splits `kind`: its size, its status and the way to download or update it. */
export function ModelCard({ kind }: { kind: SplittableKind }) {
  const model = useModelStore(state => findModel(state, kind));
  const update = useModelStore(state => findUpdate(state, kind));
  const isDownloading = useModelStore(
    state => model !== undefined && state.downloads[model.id]?.error === null,
  );
  const manifestStatus = useModelStore(state => state.manifestStatus);
  const refreshManifest = useModelStore(state => state.refreshManifest);
  const downloadModel = useModelStore(state => state.downloadModel);
  const updateModel = useModelStore(state => state.updateModel);
  const status = model?.status ?? 'absent';
  const badge =
    update && isDownloading ? UPDATING_BADGE : STATUS_BADGES[status];
  const isChecking =
    model === undefined &&
    (manifestStatus === 'idle' || manifestStatus === 'checking');
  const canDownload =
    !isChecking && (status === 'absent' || status === 'failed');

  useEffect(() => {
    refreshManifest();
  }, [refreshManifest]);

  return (
    <Frame $gap={12}>
      <Row $gap={8}>
        <Fill>
          <Text $weight="medium">{DETAIL_MODEL_NAMES[kind]} model</Text>
          {isChecking && <Caption>Checking its size</Caption>}
          {model && !isDownloading && (
            <Caption>{formatSize(model.sizeBytes)}</Caption>
          )}
        </Fill>
        {isChecking ? (
          <Spinner aria-label="Checking for the model" />
        ) : (
          <Badge {...badge} />
        )}
      </Row>
      {model && isDownloading && <DownloadProgress model={update ?? model} />}
      {update && !isDownloading && (
        <Button
          icon="update"
          label={`Update (${formatSize(update.sizeBytes)})`}
          onPress={() => updateModel(kind)}
        />
      )}
      {canDownload && (
        <Button
          icon={status === 'failed' ? 'refresh' : 'tray-arrow-down'}
          label={status === 'failed' ? 'Retry' : 'Download'}
          onPress={() => downloadModel(kind)}
        />
      )}
    </Frame>
  );
}

function DownloadProgress({ model }: { model: DetailModel }) {
  const progress = useModelStore(
    state => state.downloads[model.id]?.progress ?? 0,
  );
  const cancelDownload = useModelStore(state => state.cancelDownload);

  return (
    <Row $gap={8}>
      <Fill $gap={8}>
        <ProgressBar progress={progress} aria-label="Model download" />
        <NumericText $size="caption" $color="textSecondary">
          {formatSize(Math.round(progress * model.sizeBytes))} of{' '}
          {formatSize(model.sizeBytes)}
        </NumericText>
      </Fill>
      <Button
        variant="link"
        label="Cancel"
        aria-label="Cancel download"
        onPress={() => cancelDownload(model.id)}
      />
    </Row>
  );
}

const Frame = styled(Column)`
  padding: 12px;
  border-width: 1px;
  border-radius: ${RADII.card}px;
  border-color: ${({ theme }) => theme.colors.border};
`;
