import { useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { JobProgress } from '../../components/JobProgress';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { EXPORT_FORMAT_OPTIONS } from '../../components/options';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import type { ExportRequest } from '../../domain/exportJob';
import { getValidLoopRange } from '../../domain/loops';
import { formatSize } from '../../format/numbers';
import { formatTimeRange } from '../../format/time';
import {
  estimateExportSize,
  getExportTiming,
} from '../../jobs/export/exportPlan';
import { isJobActive } from '../../state/jobStore';
import {
  useJobStore,
  useProjectStore,
  useSettingsStore,
} from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Column } from '../../theme/primitives';
import { MixSummary } from './MixSummary';
import { TrackChecklist } from './TrackChecklist';
import { useExportJob } from './useExportJob';

const CONTENT_OPTIONS = [
  { value: true, label: 'Current mix' },
  { value: false, label: 'Tracks' },
];

export function ExportSheet() {
  const project = useOpenProject(openProject => openProject);
  const tracks = useProjectStore(state => state.tracks);
  const loops = useProjectStore(state => state.loops);
  const exportProject = useJobStore(state => state.exportProject);
  const exportVideo = useJobStore(state => state.exportVideo);
  const job = useExportJob(project.id);

  const [mixdown, setMixdown] = useState(true);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [loopOnly, setLoopOnly] = useState(false);
  const [format, setFormat] = useState(
    useSettingsStore(state => state.exportFormat),
  );

  // A job that finishes while the sheet is open can replace the selected tracks.
  const trackIds = selectedIds.filter(selectedId =>
    tracks.some(({ id }) => id === selectedId),
  );
  const loopRange = getValidLoopRange(project, loops);
  const request: ExportRequest = {
    projectId: project.id,
    mixdown,
    trackIds: mixdown ? [] : trackIds,
    loopOnly,
    format,
  };
  const isEmpty = !mixdown && trackIds.length === 0;

  if (job && isJobActive(job)) {
    return (
      <Sheet title="Export">
        <JobProgress title="Rendering" job={job} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Export"
      footer={
        <>
          {job?.error && (
            <Notice message={job.error.message} detail={job.error.detail} />
          )}
          <ListRow
            title="Format"
            subtitle={
              isEmpty
                ? 'Nothing selected'
                : `About ${formatSize(
                    estimateExportSize(request, project, loops),
                  )}`
            }
            trailing={
              <FormatFrame>
                <SegmentedControl
                  aria-label="Format"
                  options={EXPORT_FORMAT_OPTIONS}
                  value={format}
                  onChange={setFormat}
                />
              </FormatFrame>
            }
          />
          <Button
            variant="primary"
            isLarge
            icon="export-variant"
            label={getActionLabel(request)}
            disabled={isEmpty}
            onPress={() => exportProject(request)}
          />
        </>
      }
    >
      {tracks.length > 0 && (
        <SegmentedControl
          aria-label="What to export"
          options={CONTENT_OPTIONS}
          value={mixdown}
          onChange={setMixdown}
        />
      )}
      <Column>
        {mixdown ? (
          <MixSummary
            tracks={tracks}
            {...getExportTiming(request, project, loops).stretch}
          />
        ) : (
          <TrackChecklist
            tracks={tracks}
            selectedIds={trackIds}
            onChange={setSelectedIds}
          />
        )}
        {loopRange && (
          <SwitchRow
            title="Active loop only"
            subtitle={formatTimeRange(loopRange)}
            isOn={loopOnly}
            onChange={setLoopOnly}
          />
        )}
        {project.mediaType === 'video' && (
          <ListRow
            title="Share the original video"
            subtitle="With its own sound, not your mix"
            trailing={<Icon name="export-variant" color="accent" />}
            onPress={() => exportVideo(project)}
          />
        )}
      </Column>
    </Sheet>
  );
}

function getActionLabel({ mixdown, trackIds }: ExportRequest): string {
  if (mixdown) {
    return 'Export mix';
  }
  if (trackIds.length === 0) {
    return 'Choose tracks to export';
  }
  return trackIds.length === 1
    ? 'Export 1 track'
    : `Export ${trackIds.length} tracks`;
}

const FormatFrame = styled.View`
  min-width: 144px;
`;
