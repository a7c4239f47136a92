export type BackupKind = 'automatic' | 'manual' | 'safety';

/** Everything that a backup's file name records. */
export interface BackupFile {
  createdAtMs: number;
  kind: BackupKind;
  installationId: string;
  sizeBytes: number;
}

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_BACKUP_SIZE_BYTES = 500 * BYTES_PER_MEGABYTE;

/** Per installation. A manual backup stays until the tutor deletes it. */
export const RETAINED_BACKUP_COUNTS: Record<BackupKind, number> = {
  automatic: 14,
  safety: 5,
  manual: Infinity,
};

const FILE_NAME_PATTERN =
  /^lesson-notes_(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3})Z_(automatic|manual|safety)_([0-9a-z]+)_(\d+)\.sqlite$/;

export function formatBackupFileName({ createdAtMs, kind, installationId, sizeBytes }: BackupFile): string {
  const timestamp = new Date(createdAtMs).toISOString().replace(/[:.]/g, '-');
  return `lesson-notes_${timestamp}_${kind}_${installationId}_${sizeBytes}.sqlite`;
}

/** Returns null for any other file, which the app never lists or deletes. */
export function parseBackupFileName(fileName: string): BackupFile | null {
  const [, dateAndHour, minute, second, millisecond, kind, installationId, sizeText] =
    FILE_NAME_PATTERN.exec(fileName) ?? [];
  const createdAtMs = Date.parse(`${dateAndHour}:${minute}:${second}.${millisecond}Z`);
  if (!installationId || Number.isNaN(createdAtMs)) return null;
  return { createdAtMs, kind: kind as BackupKind, installationId, sizeBytes: Number(sizeText) };
}
