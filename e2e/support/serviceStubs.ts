import type { Page } from '@playwright/test';
import type { Services } from '../../src/services';
import type { Database } from '../../src/services/database';
import { openPreview } from './preview';

/** `pending` holds each call until the stub is removed, and then lets it through. */
type Behavior = 'pending' | 'reject' | { result: unknown };

interface Stub {
  /** A method of the services, such as "fileSystem.getFreeBytes" or "database.execute". */
  path: string;
  behavior: Behavior;
  /** The number of calls that pass before the stub applies. */
  skipCount?: number;
}

declare global {
  interface Window {
    services: Services & { database?: Database };
    startupStub?: Stub;
    stubService(stub: Stub): void;
    removeStubs(): void;
  }

  interface WindowEventMap {
    servicescreated: CustomEvent<Window['services']>;
  }
}

/** Runs in the page. It exposes the services, and the function that stubs them. */
function installStubbing() {
  const removers: (() => void)[] = [];

  window.stubService = ({ path, behavior, skipCount = 0 }) => {
    const [methodName, serviceName] = path.split('.').reverse();
    const service = serviceName
      ? Reflect.get(window.services, serviceName)
      : window.services;
    const method = service[methodName];
    const removal = new Promise<void>(resolve => removers.push(resolve));
    let callCount = 0;

    removers.push(() => (service[methodName] = method));
    service[methodName] = async (...parameters: unknown[]) => {
      if (callCount++ < skipCount) {
        return method(...parameters);
      }
      if (behavior === 'reject') {
        throw new Error(`${path} is stubbed to reject`);
      }
      return behavior === 'pending'
        ? removal.then(() => method(...parameters))
        : behavior.result;
    };
  };
  window.removeStubs = () =>
    removers
      .splice(0)
      .reverse()
      .forEach(removeStub => removeStub());

  window.addEventListener('servicescreated', ({ detail: services }) => {
    const { openDatabase } = services;
    services.openDatabase = async () =>
      (services.database = await openDatabase());
    window.services = services;
    if (window.startupStub) {
      window.stubService(window.startupStub);
    }
  });
}

/** Opens the preview with a theme that follows the browser's. */
export async function startApp(page: Page, startupStub?: Stub): Promise<void> {
  await page.addInitScript(installStubbing);
  await page.addInitScript(stub => (window.startupStub = stub), startupStub);
  await openPreview(page, { theme: 'system', viewport: 'desktop' });
}

export function stubService(
  page: Page,
  path: string,
  behavior: Behavior,
  skipCount = 0,
): Promise<void> {
  return page.evaluate(stub => window.stubService(stub), {
    path,
    behavior,
    skipCount,
  });
}

export function removeStubs(page: Page): Promise<void> {
  return page.evaluate(() => window.removeStubs());
}

/** Changes the stored rows, then restarts the app so that it loads them. */
export async function restartWithRows(
  page: Page,
  ...statements: string[]
): Promise<void> {
  await page.evaluate(
    sqlTexts =>
      window.services.database!.executeTransaction(
        sqlTexts.map(sql => ({ sql })),
      ),
    statements,
  );
  await page.reload();
}
