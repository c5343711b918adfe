import { createHash } from 'node:crypto';
import { createFakeModelDirectory, startTestModelHost } from './testModelHost';

async function startHost() {
  const host = await startTestModelHost(await createFakeModelDirectory());
  const [entry] = await (await fetch(`${host.url}/manifest.json`)).json();
  return { host, entry, fileUrl: `${host.url}/${entry.url}` };
}

async function fetchSha256(url) {
  const bytes = await (await fetch(url)).arrayBuffer();
  return createHash('sha256').update(Buffer.from(bytes)).digest('hex');
}

test('a model file matches its manifest entry', async () => {
  const { entry, fileUrl } = await startHost();

  expect(await fetchSha256(fileUrl)).toBe(entry.sha256);
});

test('a range request gets only that range', async () => {
  const { fileUrl } = await startHost();

  const response = await fetch(fileUrl, { headers: { Range: 'bytes=2-11' } });

  expect([response.status, await response.text()]).toEqual([206, 'lead_vocal']);
});

test('the corrupting mode changes the hash', async () => {
  const { host, entry, fileUrl } = await startHost();

  host.mode = 'corrupting';

  expect(await fetchSha256(fileUrl)).not.toBe(entry.sha256);
});
