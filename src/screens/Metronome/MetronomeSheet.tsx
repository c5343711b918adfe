import { Button } from '../../components/Button';
import { JobProgress } from '../../components/JobProgress';
import { Notice } from '../../components/Notice';
import {
  SegmentedControl,
  type Option,
} from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import type { CountInMode } from '../../domain/project';
import { isJobActive } from '../../state/jobStore';
import { useProjectStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Caption, Column, Divider, Text } from '../../theme/primitives';
import { useAnalysis } from '../Chords/useAnalysis';

const COUNT_IN_OPTIONS: Option<CountInMode>[] = [
  { value: 'off', label: 'Off' },
  { value: 'start', label: 'On play' },
  { value: 'everyRepeat', label: 'Each repeat' },
];

const COUNT_IN_DESCRIPTIONS: Record<CountInMode, string> = {
  off: 'The song starts at once',
  start: 'One bar of clicks when you tap Play',
  everyRepeat: 'One bar on Play and before each repeat',
};

export function MetronomeSheet() {
  const hasBeats = useProjectStore(state => state.chordEvents.length > 0);
  return (
    <Sheet
      title="Metronome"
      subtitle="Follows the song’s own beat, at any speed."
    >
      {hasBeats ? <MetronomeOptions /> : <BeatAnalysis />}
    </Sheet>
  );
}

function MetronomeOptions() {
  const clickEnabled = useOpenProject(project => project.clickEnabled);
  const countInMode = useOpenProject(project => project.countInMode);
  const editProject = useProjectStore(state => state.editProject);
  return (
    <>
      <SwitchRow
        title="Click"
        subtitle="Plays on every beat"
        isOn={clickEnabled}
        onChange={isOn => editProject({ clickEnabled: isOn })}
      />
      <Divider />
      <Column>
        <Text $weight="medium">Count-in</Text>
        <Caption>{COUNT_IN_DESCRIPTIONS[countInMode]}</Caption>
      </Column>
      <SegmentedControl
        aria-label="Count-in"
        options={COUNT_IN_OPTIONS}
        value={countInMode}
        onChange={mode => editProject({ countInMode: mode })}
      />
    </>
  );
}

/** Stands in for the options until an analysis has found beats. */
function BeatAnalysis() {
  const isAnalyzed = useOpenProject(project => project.analyzedAt !== null);
  const { job, startAnalysis } = useAnalysis();

  if (job && isJobActive(job)) {
    return <JobProgress title="Finding the beat" job={job} />;
  }
  if (isAnalyzed) {
    return (
      <Notice
        color="warning"
        message="No beat found"
        detail="The click and count-in need music with a clear pulse."
      />
    );
  }
  return (
    <>
      {job?.error ? (
        <Notice message={job.error.message} detail={job.error.detail} />
      ) : (
        <Text $color="textSecondary">
          Partwise needs to find the beat before it can click along or count you
          in. It finds the chords at the same time.
        </Text>
      )}
      <Button
        variant="primary"
        isLarge
        icon={job ? 'refresh' : 'metronome'}
        label={job ? 'Retry' : 'Find the beat'}
        onPress={startAnalysis}
      />
    </>
  );
}
