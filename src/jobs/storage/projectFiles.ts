import { createId } from '../../domain/id';
import type { FileSystem } from '../../services/fileSystem';

/** One directory per project: its source, mixture, peaks and thumbnail. */
export const PROJECTS_URI = 'projects';
/** One directory per track set: the files that one separation or detail split wrote. */
export const TRACKS_URI = 'tracks';
export const MODELS_URI = 'models';
/** Unsaved takes, which the Recorder manages. */
export const RECORDINGS_URI = 'recordings';
/** Rendered files to share. Unlike the others, it is relative to the cache directory. */
export const EXPORTS_URI = 'exports';

/** Converts a stored location, relative to the documents directory, to an absolute path. */
export function resolveUri(fileSystem: FileSystem, uri: string): string {
  return `${fileSystem.documentsDirectory}/${uri}`;
}

export function resolveCacheUri(fileSystem: FileSystem, uri: string): string {
  return `${fileSystem.cacheDirectory}/${uri}`;
}

/** Relative to the cache directory. */
export function getProjectExportsUri(projectId: string): string {
  return `${EXPORTS_URI}/${projectId}`;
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

/** Returns a new location each time, so that a repeated job never overwrites tracks in use. */
export function createTrackSetUri(projectId: string): string {
  return `${TRACKS_URI}/${projectId}.${createId()}`;
}

export function isTrackSetOfProject(uri: string, projectId: string): boolean {
  return uri.startsWith(`${TRACKS_URI}/${projectId}.`);
}
