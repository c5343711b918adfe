import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { Touchable } from '../../../components/Touchable';
import { TrackIcon } from '../../../components/TrackIcon';
import {
  getBaseKind,
  getChildTracks,
  isSplittableKind,
  TRACK_NAMES,
  type Track,
} from '../../../domain/tracks';
import { formatPercent } from '../../../format/numbers';
import { findJob, type Job } from '../../../state/jobStore';
import { useJobStore, useProjectStore } from '../../../state/StoresContext';
import {
  Caption,
  Column,
  Fill,
  NumericText,
  Row,
  Text,
} from '../../../theme/primitives';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { TrackRow } from './TrackRow';

const JOB_COLORS = {
  waiting: 'warning',
  running: 'warning',
  failed: 'danger',
} as const;

/** A base track's row. Once it is split, a switch chooses between that row and its children's. */
export const TrackGroup = memo(({ parent }: { parent: Track }) => {
  const children = useProjectStore(state =>
    getChildTracks(parent, state.tracks),
  );
  const baseKind = useProjectStore(state => getBaseKind(parent, state.tracks));
  const editTracks = useProjectStore(state => state.editTracks);
  const { id, kind, showDetail } = parent;

  if (children.length === 0) {
    return (
      <Row>
        <Fill>
          <TrackRow track={parent} baseKind={baseKind} />
        </Fill>
        <DetailColumn>
          {isSplittableKind(kind) && (
            <SplitButton track={parent} isSplit={false} />
          )}
        </DetailColumn>
      </Row>
    );
  }

  return (
    <Column>
      <Row>
        <DetailSwitch
          role="switch"
          aria-label={`${TRACK_NAMES[kind]} detail`}
          aria-checked={showDetail}
          onPress={() => editTracks({ [id]: { showDetail: !showDetail } })}
        >
          <TrackIcon kind={kind} color={baseKind} size={20} />
          <Fill>
            <Text $weight="medium">{TRACK_NAMES[kind]}</Text>
          </Fill>
          <Caption>Detail</Caption>
          <SwitchIndicator isOn={showDetail} />
        </DetailSwitch>
        <DetailColumn>
          <SplitButton track={parent} isSplit />
        </DetailColumn>
      </Row>
      <Row>
        <NestedRows $gap={6}>
          {(showDetail ? children : [parent]).map(track => (
            <TrackRow key={track.id} track={track} baseKind={baseKind} />
          ))}
        </NestedRows>
        <DetailColumn />
      </Row>
    </Column>
  );
});

/** Opens the Detail split sheet, and shows the state of the track's split job. */
function SplitButton({ track, isSplit }: { track: Track; isSplit: boolean }) {
  const navigation = useNavigation();
  const job = useJobStore(state =>
    findJob(state, track.projectId, 'detailSplit', track.id),
  );
  const color = job ? JOB_COLORS[job.status] : 'accent';
  const idleText = isSplit ? 'Redo' : 'Detail';
  const label = `${idleText} split of ${TRACK_NAMES[track.kind]}`;

  return (
    <SplitFrame
      aria-label={job ? `${label}, ${describeJob(job)}` : label}
      onPress={() => navigation.navigate('DetailSplit', { trackId: track.id })}
    >
      <Icon name="call-split" color={color} size={18} />
      <NumericText
        $size="small"
        $weight="medium"
        $color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {job ? describeJob(job) : idleText}
      </NumericText>
    </SplitFrame>
  );
}

function describeJob({ status, progress }: Job): string {
  return {
    waiting: 'Wait',
    running: formatPercent(progress),
    failed: 'Failed',
  }[status];
}

/** Reaches into the screen margin, which leaves the faders more width. */
const DetailColumn = styled.View`
  width: 48px;
  margin-right: -12px;
`;

const DetailSwitch = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 4px 0 8px;
`;

const NestedRows = styled(Fill)`
  padding-left: 12px;
`;

const SplitFrame = styled(Touchable)`
  align-items: center;
  justify-content: center;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
