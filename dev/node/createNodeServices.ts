import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DateTimePicker } from '../../src/services/DateTimePicker';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createNodeStorage } from './createNodeStorage';

export interface NodeServices {
  services: FakeServices<ReturnType<typeof createNodeStorage> & { DateTimePicker: DateTimePicker }>;
  rootDirectory: string;
  deleteRootDirectory: () => void;
}

/** Fakes over a new temporary directory. Only a caller that renders screens needs `DateTimePicker`. */
export function createNodeServices(nowMs: number, DateTimePicker: DateTimePicker = () => null): NodeServices {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'lesson-notes-'));
  return {
    services: createFakeServices({ ...createNodeStorage(rootDirectory), DateTimePicker }, nowMs),
    rootDirectory,
    deleteRootDirectory: () => rmSync(rootDirectory, { recursive: true, force: true }),
  };
}
