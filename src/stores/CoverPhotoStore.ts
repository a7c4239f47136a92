import { observable, runInAction } from 'mobx';
import { findCoverPhotoId, findCoverPhotoUri, setCoverPhoto } from '../database/coverPhoto';
import type { Database, DatabaseHandle } from '../database/Database';
import type { Unsubscribe } from '../services/Unsubscribe';
import { watchQuery } from './watchQuery';

interface CoverPhoto {
  id: string | null;
  dataUri: string | null;
}

export class CoverPhotoStore {
  private readonly photo = observable.box<CoverPhoto>({ id: null, dataUri: null }, { deep: false });

  constructor(private readonly database: Database) {}

  /** Observable. null when the tutor has chosen no photo. */
  get dataUri(): string | null {
    return this.photo.get().dataUri;
  }

  setPhoto(dataUri: string | null): Promise<void> {
    return this.database.write((handle) => setCoverPhoto(handle, { dataUri }));
  }

  start(): Unsubscribe {
    return watchQuery(
      this.database,
      (handle) => this.readPhoto(handle),
      (state) => {
        if (state.status === 'ready') runInAction(() => this.photo.set(state.data));
      },
    );
  }

  /** Reads the image, which is hundreds of kilobytes, only when its id has changed. */
  private async readPhoto(handle: DatabaseHandle): Promise<CoverPhoto> {
    const id = await findCoverPhotoId(handle);
    return id === this.photo.get().id ? this.photo.get() : { id, dataUri: await findCoverPhotoUri(handle) };
  }
}
