import { xor } from 'es-toolkit';
import styled from 'styled-components/native';
import { DividedList } from '../../components/DividedList';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { TrackIcon } from '../../components/TrackIcon';
import {
  getBaseKind,
  getBaseTracks,
  getChildTracks,
  getTrackLabel,
  TRACK_NAMES,
  type Track,
} from '../../domain/tracks';

interface TrackChecklistProps {
  tracks: readonly Track[];
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
}

/** Every base track, each followed by its detail tracks. */
export function TrackChecklist({
  tracks,
  selectedIds,
  onChange,
}: TrackChecklistProps) {
  const orderedTracks = getBaseTracks(tracks).flatMap(parent => [
    parent,
    ...getChildTracks(parent, tracks),
  ]);
  const areAllSelected = selectedIds.length === tracks.length;

  return (
    <DividedList>
      <ListRow
        role="checkbox"
        aria-checked={areAllSelected}
        title="All tracks"
        leading={<Icon name="layers-triple-outline" color="accent" />}
        trailing={<CheckMark isChecked={areAllSelected} />}
        onPress={() =>
          onChange(areAllSelected ? [] : orderedTracks.map(({ id }) => id))
        }
      />
      {orderedTracks.map(track => {
        const isSelected = selectedIds.includes(track.id);
        return (
          <ListRow
            key={track.id}
            role="checkbox"
            aria-label={getTrackLabel(track, tracks)}
            aria-checked={isSelected}
            title={TRACK_NAMES[track.kind]}
            leading={
              <Indent $isDetail={track.parentTrackId !== null}>
                <TrackIcon
                  kind={track.kind}
                  color={getBaseKind(track, tracks)}
                />
              </Indent>
            }
            trailing={<CheckMark isChecked={isSelected} />}
            onPress={() => onChange(xor(selectedIds, [track.id]))}
          />
        );
      })}
    </DividedList>
  );
}

function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChecked ? 'accent' : 'textSecondary'}
      size={24}
    />
  );
}

const Indent = styled.View<{ $isDetail: boolean }>`
  padding-left: ${({ $isDetail }) => ($isDetail ? 24 : 0)}px;
`;
