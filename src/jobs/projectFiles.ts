import type { FileSystem } from '../services/fileSystem';

export const PROJECTS_URI = 'projects';

/** Converts a stored location, relative to the documents directory, to an absolute path. */
export function resolveUri(fileSystem: FileSystem, uri: string): string {
  return `${fileSystem.documentsDirectory}/${uri}`;
}

export function getProjectDirectoryUri(projectId: string): string {
  return `${PROJECTS_URI}/${projectId}`;
}

/** The decoded source, which plays before separation and is the models' input. */
export function getMixtureUri(projectId: string): string {
  return `${getProjectDirectoryUri(projectId)}/mixture.wav`;
}

export function getPeaksUri(projectId: string): string {
  return `${getProjectDirectoryUri(projectId)}/peaks.bin`;
}
