import { useState } from 'react';
import { TrailingIconButton } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DividedList } from '../../components/DividedList';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { TrackIcon } from '../../components/TrackIcon';
import { DETAIL_MODEL_NAMES, type DetailModel } from '../../domain/detailModel';
import { formatSize } from '../../format/numbers';
import { useModelStore } from '../../state/StoresContext';
import { Caption, Row } from '../../theme/primitives';

export function ModelList({ models }: { models: readonly DetailModel[] }) {
  return (
    <DividedList>
      {models.length === 0 ? (
        <ListRow
          leading={<Icon name="call-split" color="textSecondary" />}
          title="No models downloaded"
          subtitle="Tap Detail beside Vocals, Guitar or Other in a separated song to get one."
        />
      ) : (
        models.map(model => <ModelRow key={model.id} model={model} />)
      )}
    </DividedList>
  );
}

function ModelRow({ model }: { model: DetailModel }) {
  const deleteModel = useModelStore(state => state.deleteModel);
  const [isConfirming, setIsConfirming] = useState(false);
  const [kind] = model.targets;
  const name = DETAIL_MODEL_NAMES[kind];

  return (
    <>
      <ListRow
        leading={<TrackIcon kind={kind} color={kind} />}
        title={name}
        trailing={
          <Row>
            <Caption>{formatSize(model.sizeBytes)}</Caption>
            <TrailingIconButton
              variant="plain"
              icon="trash-can-outline"
              iconColor="danger"
              aria-label={`Delete ${name}`}
              onPress={() => setIsConfirming(true)}
            />
          </Row>
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete the ${name.toLowerCase()} model?`}
          description="Tracks that you have already split are kept. You’ll need a connection to download it again."
          confirmLabel="Delete"
          onConfirm={() => deleteModel(model.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
