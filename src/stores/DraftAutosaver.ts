import { makeAutoObservable } from 'mobx';
import { saveNoteDraft } from '../database/noteDrafts';
import type { NoteValues } from '../domain/noteContent';
import type { RootStore } from './RootStore';

/** The longest time from a change to its write. Further changes do not postpone the write. */
const AUTOSAVE_DELAY_MS = 600;

export type DraftStatus = 'none' | 'saved' | 'failed';

export class DraftAutosaver {
  private pendingValues: NoteValues | null = null;
  private timeoutId: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly stores: Pick<RootStore, 'database' | 'services' | 'toasts' | 'settings'>,
    private readonly lessonId: string,
    public status: DraftStatus,
  ) {
    makeAutoObservable<this, 'stores' | 'pendingValues' | 'timeoutId'>(
      this,
      { stores: false, pendingValues: false, timeoutId: false },
      { autoBind: true },
    );
  }

  get hasFailed(): boolean {
    return this.status === 'failed';
  }

  hasPendingChanges(): boolean {
    return this.pendingValues !== null;
  }

  scheduleSave(values: NoteValues): void {
    this.pendingValues = values;
    this.timeoutId ??= setTimeout(this.flushDraft, AUTOSAVE_DELAY_MS);
  }

  /** Writes a pending change now. Never rejects: the change stays pending after a failure. */
  async flushDraft(): Promise<void> {
    const { lessonId, pendingValues: values } = this;
    const { database, services, toasts, settings } = this.stores;
    this.cancelTimeout();
    if (!values) return;

    try {
      const nowMs = services.clock.getNowMs();
      const hasDraft = await database.writeWithoutRevision((handle) =>
        saveNoteDraft(handle, { lessonId, values, nowMs }),
      );
      if (this.pendingValues === values) this.pendingValues = null;
      this.setStatus(hasDraft ? 'saved' : 'none');
    } catch (error) {
      if (!this.hasFailed) toasts.showFailure(error, settings.translate('note.draftFailed'));
      this.setStatus('failed');
    }
  }

  setStatus(status: DraftStatus): void {
    this.status = status;
  }

  private cancelTimeout(): void {
    if (this.timeoutId !== null) clearTimeout(this.timeoutId);
    this.timeoutId = null;
  }
}
