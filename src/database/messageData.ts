import { and, asc, desc, eq, gt, lte } from 'drizzle-orm';
import type { Money } from '../domain/currency';
import type { ErrorTag } from '../domain/errorTag';
import type { Language } from '../domain/language';
import type { LessonStatus } from '../domain/lessonStatus';
import type { LocalDate } from '../domain/localDate';
import { calculatePackageBalances } from '../domain/packageCredit';
import type { DatabaseHandle } from './Database';
import { findLessonSummary, selectLessonSummaries } from './lessonSummaries';
import { findNote } from './notes';
import { listPackageUsages } from './packageBalances';
import { lessons } from './schema/lessons';
import { notes } from './schema/notes';
import { findStudent } from './students';
import { getUnpaidStatement, type UnpaidStatement } from './unpaid';

export type MessageRequest =
  | { kind: 'followUp'; lessonId: string }
  | { kind: 'winBack' | 'renewal' | 'paymentReminder'; studentId: string };

// These types hold only what a student may read, so that a template cannot reach private notes or a commission.

export interface FollowUpContent {
  kind: 'followUp';
  status: LessonStatus;
  lessonDate: LocalDate;
  nextLessonDate: LocalDate | null;
  coveredText: string;
  errorsText: string;
  errorTags: ErrorTag[];
  homeworkText: string;
  planText: string;
}

export interface RenewalContent {
  kind: 'renewal';
  remainingLessonCount: number;
  latestPackage: { lessonCount: number; price: Money } | null;
}

export type MessageContent =
  | FollowUpContent
  | RenewalContent
  | { kind: 'winBack'; planText: string }
  | { kind: 'paymentReminder'; statement: UnpaidStatement };

export interface MessageData {
  student: { id: string; name: string; language: Language };
  content: MessageContent;
}

async function findFollowUp(
  handle: DatabaseHandle,
  lessonId: string,
  nowMs: number,
): Promise<{ studentId: string; content: FollowUpContent } | null> {
  const lesson = await findLessonSummary(handle, { lessonId });
  if (!lesson) return null;
  const note = await findNote(handle, { lessonId });
  const [nextLesson] = await selectLessonSummaries(handle, {
    condition: and(
      eq(lessons.studentId, lesson.studentId),
      eq(lessons.status, 'scheduled'),
      gt(lessons.startTimeMs, Math.max(nowMs, lesson.startTimeMs)),
    ),
    order: asc(lessons.startTimeMs),
    limit: 1,
  });
  return {
    studentId: lesson.studentId,
    content: {
      kind: 'followUp',
      status: lesson.status,
      lessonDate: lesson.localDate,
      nextLessonDate: nextLesson?.localDate ?? null,
      coveredText: note?.coveredText ?? '',
      errorsText: note?.errorsText ?? '',
      errorTags: note?.errorTags ?? [],
      homeworkText: note?.homeworkText ?? '',
      planText: note?.planText ?? '',
    },
  };
}

async function getLatestPlan(handle: DatabaseHandle, studentId: string, nowMs: number): Promise<string> {
  const [note] = await handle
    .select({ planText: notes.planText })
    .from(lessons)
    .innerJoin(notes, eq(notes.lessonId, lessons.id))
    .where(and(eq(lessons.studentId, studentId), eq(lessons.status, 'held'), lte(lessons.startTimeMs, nowMs)))
    .orderBy(desc(lessons.startTimeMs))
    .limit(1);
  return note?.planText ?? '';
}

async function getRenewalContent(handle: DatabaseHandle, studentId: string): Promise<RenewalContent> {
  const usages = await listPackageUsages(handle, { studentIds: [studentId] });
  const latestUsage = usages.at(-1);
  return {
    kind: 'renewal',
    remainingLessonCount: calculatePackageBalances(usages)[0]?.remainingLessonCount ?? 0,
    latestPackage: latestUsage
      ? {
          lessonCount: latestUsage.lessonCount,
          price: { amountMinorUnits: latestUsage.priceMinorUnits, currencyCode: latestUsage.currencyCode },
        }
      : null,
  };
}

async function findContent(
  handle: DatabaseHandle,
  request: MessageRequest,
  nowMs: number,
): Promise<{ studentId: string; content: MessageContent } | null> {
  if (request.kind === 'followUp') return findFollowUp(handle, request.lessonId, nowMs);
  const { kind, studentId } = request;
  switch (kind) {
    case 'winBack':
      return { studentId, content: { kind, planText: await getLatestPlan(handle, studentId, nowMs) } };
    case 'renewal':
      return { studentId, content: await getRenewalContent(handle, studentId) };
    case 'paymentReminder':
      return { studentId, content: { kind, statement: await getUnpaidStatement(handle, { studentId }) } };
  }
}

/** Returns null when the lesson or the student no longer exists. */
export async function findMessageData(
  handle: DatabaseHandle,
  { request, nowMs }: { request: MessageRequest; nowMs: number },
): Promise<MessageData | null> {
  const result = await findContent(handle, request, nowMs);
  const student = result && (await findStudent(handle, { studentId: result.studentId }));
  if (!result || !student) return null;
  return {
    student: { id: student.id, name: student.name, language: student.language },
    content: result.content,
  };
}
