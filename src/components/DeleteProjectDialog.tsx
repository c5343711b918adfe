import type { Project } from '../domain/project';
import { useJobStore } from '../state/StoresContext';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteProjectDialogProps {
  project: Pick<Project, 'id' | 'title'>;
  onClose(): void;
}

export function DeleteProjectDialog({
  project,
  onClose,
}: DeleteProjectDialogProps) {
  const deleteProject = useJobStore(state => state.deleteProject);

  return (
    <ConfirmDialog
      title={`Delete “${project.title}”?`}
      description="Its tracks, loops and chords will be removed from this phone. This can’t be undone."
      confirmLabel="Delete"
      onConfirm={() => deleteProject(project.id).then(onClose)}
      onCancel={onClose}
    />
  );
}
