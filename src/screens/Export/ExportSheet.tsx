import { useState } from 'react';
import { Button } from '../../components/Button';
import { JobProgress } from '../../components/JobProgress';
import { Notice } from '../../components/Notice';
import { EXPORT_FORMAT_OPTIONS } from '../../components/options';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import type { ExportRequest } from '../../domain/exportJob';
import { getLoopRange } from '../../domain/loops';
import { formatSize } from '../../format/numbers';
import { formatTimeRange } from '../../format/time';
import { estimateExportSize } from '../../jobs/exportAudio';
import { getExportTiming } from '../../jobs/exportPlan';
import { isJobActive } from '../../state/jobStore';
import { useProjectStore, useSettingsStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Column } from '../../theme/primitives';
import { MixSummary } from './MixSummary';
import { TrackChecklist } from './TrackChecklist';
import { useExport } from './useExport';

const CONTENT_OPTIONS = [
  { value: true, label: 'Current mix' },
  { value: false, label: 'Tracks' },
];

export function ExportSheet() {
  const project = useOpenProject(openProject => openProject);
  const tracks = useProjectStore(state => state.tracks);
  const loops = useProjectStore(state => state.loops);
  const { job, startExport } = useExport(project.id);

  const [mixdown, setMixdown] = useState(true);
  const [trackIds, setTrackIds] = useState<string[]>([]);
  const [loopOnly, setLoopOnly] = useState(false);
  const [format, setFormat] = useState(
    useSettingsStore(state => state.exportFormat),
  );

  const loopRange = getLoopRange(project, loops);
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
              <SegmentedControl
                aria-label="Format"
                options={EXPORT_FORMAT_OPTIONS}
                value={format}
                onChange={setFormat}
              />
            }
          />
          <Button
            variant="primary"
            isLarge
            icon="export-variant"
            label={getActionLabel(request)}
            disabled={isEmpty}
            onPress={() => startExport(request)}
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
            onChange={setTrackIds}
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
