import { eq, sql } from 'drizzle-orm';
import type { ErrorTag } from '../domain/errorTag';
import type { DatabaseHandle } from './Database';
import { errorTags } from './schema/notes';

export interface StoredErrorTag extends ErrorTag {
  isArchived: boolean;
}

export interface ErrorTagUsage extends StoredErrorTag {
  /** True when a note or a draft has the tag. */
  isUsed: boolean;
}

const TAG_ORDER = sql`error_tags.rowid`;

const IS_TAG_USED = sql`(
  exists (select 1 from note_error_tags where note_error_tags.error_tag_id = error_tags.id)
  or exists (
    select 1 from note_drafts, json_each(note_drafts.content, '$.errorTagIds') draft_tag
    where draft_tag.value = error_tags.id
  )
)`;

/** All tags including the archived ones: the built-in tags, and then the tutor's in order of creation. */
export function listErrorTags(handle: DatabaseHandle): Promise<StoredErrorTag[]> {
  return handle.select().from(errorTags).orderBy(TAG_ORDER);
}

export function listErrorTagUsages(handle: DatabaseHandle): Promise<ErrorTagUsage[]> {
  return handle
    .select({
      id: errorTags.id,
      customLabel: errorTags.customLabel,
      isArchived: errorTags.isArchived,
      isUsed: sql`${IS_TAG_USED}`.mapWith(Boolean),
    })
    .from(errorTags)
    .orderBy(TAG_ORDER);
}

/** Maps a lesson id to the tags of its note, in one statement. A lesson without tags has no entry. */
export async function listLessonErrorTags(
  handle: DatabaseHandle,
  { lessonIds }: { lessonIds: string[] },
): Promise<Map<string, ErrorTag[]>> {
  const rows = await handle.values<[string, string, string | null]>(sql`
    select note_error_tags.lesson_id, error_tags.id, error_tags.custom_label
    from note_error_tags cross join error_tags on error_tags.id = note_error_tags.error_tag_id
    where note_error_tags.lesson_id in ${lessonIds}
    order by ${TAG_ORDER}`);

  const tagsByLessonId = new Map<string, ErrorTag[]>();
  for (const [lessonId, id, customLabel] of rows)
    tagsByLessonId.set(lessonId, [...(tagsByLessonId.get(lessonId) ?? []), { id, customLabel }]);
  return tagsByLessonId;
}

export function createErrorTag(
  handle: DatabaseHandle,
  { label }: { label: string },
): Promise<StoredErrorTag> {
  return handle.insert(errorTags).values({ customLabel: label }).returning().get();
}

export async function updateErrorTag(
  handle: DatabaseHandle,
  { id, ...changes }: Pick<StoredErrorTag, 'id'> & Partial<StoredErrorTag>,
): Promise<void> {
  await handle.update(errorTags).set(changes).where(eq(errorTags.id, id));
}

/** Deletes the tag, or archives it when a note or a draft has it. */
export async function deleteErrorTag(handle: DatabaseHandle, { id }: { id: string }): Promise<void> {
  await handle.delete(errorTags).where(sql`${errorTags.id} = ${id} and not ${IS_TAG_USED}`);
  await updateErrorTag(handle, { id, isArchived: true });
}

/** Reverses `updateErrorTag` or `deleteErrorTag`, given the earlier row. */
export async function restoreErrorTag(
  handle: DatabaseHandle,
  { id, customLabel, isArchived }: StoredErrorTag,
): Promise<void> {
  await handle
    .insert(errorTags)
    .values({ id, customLabel, isArchived })
    .onConflictDoUpdate({ target: errorTags.id, set: { customLabel, isArchived } });
}
