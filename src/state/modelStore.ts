import { omit } from 'es-toolkit';
import { createStore } from 'zustand';
import type { DetailModel } from '../domain/detailModel';
import { CancellationError, toUserError, UserError } from '../domain/errors';
import { OfflineError } from '../domain/offlineError';
import { createSerialQueue } from '../domain/serialQueue';
import type { SplittableKind } from '../domain/tracks';
import type { JobContext } from '../jobs/job';
import { deleteModelFile, refreshManifest } from '../jobs/models/detailModels';
import { downloadModel } from '../jobs/models/downloadModel';
import { detectFullDisk } from '../jobs/storage/freeSpace';
import { resolveUri } from '../jobs/storage/projectFiles';
import { discardPath } from '../jobs/storage/storedFiles';
import { throttleProgress } from './throttleProgress';

export interface Download {
  progress: number;
  /** Null while the download is in progress. */
  error: UserError | null;
}

/** The detail models. Only `deleteModel` and `retainModelFiles` reject. */
export interface ModelState {
  /** The cached manifest and the downloaded models, available offline. */
  models: DetailModel[];
  /** The models of the latest manifest that this run of the app has fetched. */
  hostedModels: DetailModel[];
  manifestStatus: 'idle' | 'checking' | 'ready' | 'failed';
  manifestError: UserError | null;
  /** By model ID, including updates. A finished or cancelled download has no entry. */
  downloads: Record<string, Download>;
  refreshManifest(): Promise<void>;
  /** Fetches the manifest first if it lists no model for `kind`. Ignores a double tap. */
  downloadModel(kind: SplittableKind): Promise<void>;
  /** Replaces a downloaded model, which stays `ready` meanwhile. Ignores a double tap. */
  updateModel(kind: SplittableKind): Promise<void>;
  dismissUpdateError(kind: SplittableKind): void;
  cancelDownload(modelId: string): void;
  /** No update deletes the file that it replaced until `operation` has settled. */
  retainModelFiles<T>(operation: () => Promise<T>): Promise<T>;
  /** The tracks that the model made stay. Rejects with UserError. */
  deleteModel(modelId: string): Promise<void>;
  /** Loads the rows that a job has changed. */
  reloadModels(): Promise<void>;
}

/** Resolves once the cached manifest is loaded. It makes no network request. */
export async function loadModelStore(context: JobContext) {
  const { services, repository } = context;
  const controllers = new Map<string, AbortController>();
  const fileQueue = createSerialQueue();
  let manifestRequest = Promise.resolve();
  let storedModels = await repository.listDetailModels();

  async function readStoredModels() {
    storedModels = await repository
      .listDetailModels()
      .catch(() => storedModels);
  }

  const discardReplacedFile = (uri: string) =>
    fileQueue.runExclusively(() =>
      discardPath(services.fileSystem, resolveUri(services.fileSystem, uri)),
    );

  const getModels = (): DetailModel[] =>
    storedModels.map(model =>
      controllers.has(model.id) && model.status !== 'ready'
        ? { ...model, status: 'downloading' }
        : model,
    );

  return createStore<ModelState>((set, get) => {
    function setDownload(modelId: string, download: Download | null) {
      const { downloads } = get();
      set({
        models: getModels(),
        downloads: download
          ? { ...downloads, [modelId]: download }
          : omit(downloads, [modelId]),
      });
    }

    async function endDownload(modelId: string, error: UserError | null) {
      await readStoredModels();
      controllers.delete(modelId);
      setDownload(modelId, error && { progress: 0, error });
    }

    function setManifestReady(hostedModels: DetailModel[]) {
      set({
        hostedModels,
        manifestStatus: 'ready',
        manifestError: null,
        models: getModels(),
        downloads: Object.fromEntries(
          Object.entries(get().downloads).filter(
            ([, { error }]) => !(error instanceof OfflineError),
          ),
        ),
      });
    }

    function setManifestError(manifestError: UserError) {
      set({ manifestStatus: 'failed', manifestError });
    }

    async function fetchManifest() {
      set({ manifestStatus: 'checking', manifestError: null });
      try {
        const hostedModels = await detectFullDisk(services.fileSystem, () =>
          refreshManifest(context),
        );
        await readStoredModels();
        setManifestReady(hostedModels);
      } catch (error) {
        setManifestError(
          toUserError(
            error,
            'The list of models couldn’t be loaded',
            'Try again later.',
          ),
        );
      }
    }

    async function runDownload({ id: modelId, localPath }: DetailModel) {
      const controller = new AbortController();
      const onProgress = (progress: number) =>
        setDownload(modelId, { progress, error: null });
      controllers.set(modelId, controller);
      onProgress(0);

      try {
        const hostedModels = await downloadModel(context, modelId, {
          signal: controller.signal,
          onProgress: throttleProgress(onProgress),
        });
        setManifestReady(hostedModels);
        await endDownload(modelId, null);
        if (localPath !== null) {
          await discardReplacedFile(localPath);
        }
      } catch (error) {
        await endDownload(
          modelId,
          error instanceof CancellationError
            ? null
            : toUserError(error, 'Download failed', 'Try again.'),
        );
      }
    }

    return {
      models: storedModels,
      hostedModels: [],
      manifestStatus: 'idle',
      manifestError: null,
      downloads: {},

      refreshManifest() {
        if (get().manifestStatus !== 'checking') {
          manifestRequest = fetchManifest();
        }
        return manifestRequest;
      },

      async downloadModel(kind) {
        if (findModel(get(), kind) === undefined) {
          await get().refreshManifest();
        }
        const model = findModel(get(), kind);
        if (model === undefined) {
          setManifestError(
            get().manifestError ??
              new UserError('This model isn’t available', 'Try again later.'),
          );
        } else if (model.status === 'absent' || model.status === 'failed') {
          await runDownload(model);
        }
      },

      async updateModel(kind) {
        const model = findModel(get(), kind);
        if (model && findUpdate(get(), kind) && !controllers.has(model.id)) {
          await runDownload(model);
        }
      },

      dismissUpdateError(kind) {
        const model = findModel(get(), kind);
        if (model?.status === 'ready' && get().downloads[model.id]?.error) {
          setDownload(model.id, null);
        }
      },

      cancelDownload: modelId => controllers.get(modelId)?.abort(),

      retainModelFiles: fileQueue.runExclusively,

      async deleteModel(modelId) {
        const model = get().models.find(({ id }) => id === modelId);
        if (model?.status !== 'ready') {
          return;
        }
        get().cancelDownload(modelId);
        try {
          await deleteModelFile(context, model);
        } catch (error) {
          throw toUserError(
            error,
            'The model couldn’t be deleted',
            'Try again.',
          );
        }
        await get().reloadModels();
      },

      async reloadModels() {
        await readStoredModels();
        set({ models: getModels() });
      },
    };
  });
}

/** Returns the model that splits `kind`. A downloaded one is preferred to a newer one. */
export function findModel(
  state: Pick<ModelState, 'models'>,
  kind: SplittableKind,
): DetailModel | undefined {
  const candidates = state.models.filter(({ targets }) =>
    targets.includes(kind),
  );
  return (
    candidates.find(({ status }) => status === 'ready') ??
    candidates.find(({ status }) => status === 'downloading') ??
    candidates[candidates.length - 1]
  );
}

/** Returns the hosted model that has the ID of the downloaded one for `kind`, but other weights. */
export function findUpdate(
  state: Pick<ModelState, 'models' | 'hostedModels'>,
  kind: SplittableKind,
): DetailModel | undefined {
  const model = findModel(state, kind);
  return model?.status === 'ready'
    ? state.hostedModels.find(
        ({ id, sha256 }) => id === model.id && sha256 !== model.sha256,
      )
    : undefined;
}
