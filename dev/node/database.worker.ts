import { expose } from 'comlink';
import createNodeEndpoint from 'comlink/dist/umd/node-adapter';
import { parentPort } from 'node:worker_threads';
import { openMemoryDatabase } from './database';

openMemoryDatabase().then(database =>
  expose(database, createNodeEndpoint(parentPort!)),
);
