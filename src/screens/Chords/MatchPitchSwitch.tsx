import { SwitchRow } from '../../components/SwitchRow';
import { useProjectStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';

export function MatchPitchSwitch() {
  const editProject = useProjectStore(state => state.editProject);
  const isOn = useOpenProject(project => project.matchPitch);
  return (
    <SwitchRow
      title="Match playback pitch"
      isOn={isOn}
      onChange={matchPitch => editProject({ matchPitch })}
    />
  );
}
