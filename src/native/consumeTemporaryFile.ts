import { File } from 'expo-file-system';

/** Returns the bytes of a file that a library wrote to the cache, and deletes the file. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
