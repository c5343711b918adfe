import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Project } from '../../domain/project';
import { useStores } from '../../state/StoresContext';

/**
 * Returns the projects, updated only while the calling screen has focus. Otherwise each
 * step of a slider in the Player would sort and render the list beneath it.
 */
export function useFocusedProjects(): Project[] {
  const { library } = useStores();
  const [projects, setProjects] = useState(library.getState().projects);

  useFocusEffect(
    useCallback(() => {
      setProjects(library.getState().projects);
      return library.subscribe(state => setProjects(state.projects));
    }, [library]),
  );
  return projects;
}
