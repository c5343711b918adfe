import { noop } from 'es-toolkit';
import type { DirectoryEntry, FileSystem } from '../../services/fileSystem';
import type { JobContext } from '../job';
import { isTrackSetOfProject, resolveUri, TRACKS_URI } from './projectFiles';

export function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** A directory that does not exist has no entries. */
export async function listEntries(
  fileSystem: FileSystem,
  path: string,
): Promise<DirectoryEntry[]> {
  return (await fileSystem.exists(path)) ? fileSystem.listDirectory(path) : [];
}

/** Removes a path that no row refers to. Never rejects: the next start removes what remains. */
export function discardPath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.removePath(path).catch(noop);
}

/** Discards each entry of `directoryUri` whose own URI satisfies `isOrphaned`. */
export async function discardEntries(
  fileSystem: FileSystem,
  directoryUri: string,
  isOrphaned: (uri: string) => boolean,
): Promise<void> {
  const entries = await listEntries(
    fileSystem,
    resolveUri(fileSystem, directoryUri),
  );
  for (const { name, path } of entries) {
    if (isOrphaned(`${directoryUri}/${name}`)) {
      await discardPath(fileSystem, path);
    }
  }
}

/** Discards a project's partial, replaced and deleted track sets. Never rejects. */
export async function discardUnusedTrackSets(
  { services, repository }: JobContext,
  projectId: string,
): Promise<void> {
  try {
    const tracks = await repository.listTracks(projectId);
    const usedUris = tracks.map(({ fileUri }) => getParentUri(fileUri));
    await discardEntries(
      services.fileSystem,
      TRACKS_URI,
      uri => isTrackSetOfProject(uri, projectId) && !usedUris.includes(uri),
    );
  } catch {
    // The next start removes them.
  }
}
