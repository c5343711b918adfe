import type { BadgeProps } from '../../components/Badge';
import type { Project, ProjectState } from '../../domain/project';
import { formatPercent } from '../../format/numbers';
import { findJob } from '../../state/jobStore';
import { useJobStore } from '../../state/StoresContext';

const STATE_BADGES: Record<ProjectState, BadgeProps> = {
  imported: {
    label: 'Imported',
    color: 'textSecondary',
    icon: 'file-music-outline',
  },
  separating: { label: 'Separating', color: 'warning', icon: 'progress-clock' },
  separated: { label: 'Separated', color: 'success', icon: 'check' },
  failed: { label: 'Failed', color: 'danger', icon: 'alert-circle-outline' },
};

export function useStateBadge(project: Project): BadgeProps {
  return useJobStore(state => {
    const job = findJob(state, project.id, 'separation');
    switch (job?.status) {
      case 'waiting':
        return { ...STATE_BADGES.separating, label: 'Waiting' };
      case 'running':
        return {
          ...STATE_BADGES.separating,
          label: `Separating ${formatPercent(job.progress)}`,
        };
      default:
        return STATE_BADGES[project.state];
    }
  });
}
