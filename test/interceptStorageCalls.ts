import type { Services } from '../src/services/Services';

const FILE_METHOD_NAMES = [
  'getFileSize',
  'listFiles',
  'createDirectory',
  'copyFile',
  'moveFile',
  'deleteFile',
];

/** Calls `onCall` before every file operation, and before every statement of a connection that opens later. */
export function interceptStorageCalls(
  { databaseFiles }: Pick<Services, 'databaseFiles'>,
  onCall: (description: string) => void,
) {
  function interceptMethod(target: object, methodName: string) {
    const method = target[methodName].bind(target);
    target[methodName] = async (...parameters: unknown[]) => {
      onCall(`${methodName} ${parameters[0]}`);
      return method(...parameters);
    };
  }

  for (const methodName of FILE_METHOD_NAMES) interceptMethod(databaseFiles, methodName);
  const { openDriver } = databaseFiles;
  databaseFiles.openDriver = async (path) => {
    onCall(`openDriver ${path}`);
    const driver = await openDriver(path);
    // The reference schema's many statements are one step, on a file that holds no data.
    if (!path.endsWith('.reference')) interceptMethod(driver, 'executeStatement');
    return driver;
  };
}
