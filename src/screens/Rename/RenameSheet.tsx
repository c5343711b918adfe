import { Button } from '../../components/Button';
import { NameField } from '../../components/NameField';
import { Sheet } from '../../components/Sheet';
import { MAX_TITLE_LENGTH } from '../../domain/project';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { useProjectStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';

export function RenameSheet() {
  const closeSheet = useCloseScreen();
  const title = useOpenProject(project => project.title);
  const editProject = useProjectStore(state => state.editProject);

  return (
    <Sheet
      title="Rename"
      footer={
        <Button variant="primary" isLarge label="Done" onPress={closeSheet} />
      }
    >
      <NameField
        label="Title"
        name={title}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        onChange={name => editProject({ title: name })}
        onSubmitEditing={closeSheet}
      />
    </Sheet>
  );
}
