import type { DatabaseHandle } from './Database';
import { coverPhotos } from './schema/settings';

export async function findCoverPhotoId(handle: DatabaseHandle): Promise<string | null> {
  return (await handle.select({ id: coverPhotos.id }).from(coverPhotos).get())?.id ?? null;
}

export async function findCoverPhotoUri(handle: DatabaseHandle): Promise<string | null> {
  return (await handle.select({ dataUri: coverPhotos.dataUri }).from(coverPhotos).get())?.dataUri ?? null;
}

/** A null `dataUri` removes the photo. */
export async function setCoverPhoto(
  handle: DatabaseHandle,
  { dataUri }: { dataUri: string | null },
): Promise<void> {
  await handle.delete(coverPhotos);
  if (dataUri !== null) await handle.insert(coverPhotos).values({ dataUri });
}
