import { sql } from 'drizzle-orm';
import { createLessonSnapshot, restoreLessonSnapshot } from '../../../src/database/lessonSnapshots';
import { lessons } from '../../../src/database/schema/lessons';
import { addLocalDays, MINUTE_MS, toLocalDate, toTimeMs } from '../../../src/domain/localDate';
import type { TestContext } from '../../createTestContext';
import type { TutorModel } from './TutorModel';

/** Thrown when the app would not offer the action in the current state. */
export class UnavailableActionError extends Error {}

/** The app, the model and the random choices of one action. */
export class ActionContext {
  private choiceIndex = 0;

  constructor(
    readonly app: TestContext,
    readonly model: TutorModel,
    private readonly choices: number[] = [],
  ) {}

  get nowMs() {
    return this.app.services.clock.getNowMs();
  }

  readDatabase(query, parameters = {}) {
    return this.app.database.read((handle) => query(handle, { nowMs: this.nowMs, ...parameters }));
  }

  writeDatabase(mutation, parameters = {}) {
    return this.app.database.write((handle) => mutation(handle, { nowMs: this.nowMs, ...parameters }));
  }

  async writeLessonsWithUndo(lessonIds, mutation, parameters) {
    const snapshot = await this.readDatabase(createLessonSnapshot, { lessonIds });
    await this.writeDatabase(mutation, parameters);
    this.model.undoInApp = () => this.writeDatabase(restoreLessonSnapshot, { snapshot });
  }

  /** In order of insertion, because ids are random and a seed must replay. */
  listLessons() {
    return this.readDatabase((handle) =>
      handle
        .select()
        .from(lessons)
        .orderBy(sql`rowid`),
    );
  }

  assertAvailable(isAvailable) {
    if (!isAvailable) throw new UnavailableActionError();
  }

  /** The rules give no order to lessons with the same start, so the model cannot tell which one takes a credit. */
  assertDistinctStarts(startTimesMs) {
    this.assertAvailable(new Set(startTimesMs).size === startTimesMs.length);
  }

  pickItem(items) {
    this.assertAvailable(items.length > 0);
    return items[this.choices[this.choiceIndex++ % this.choices.length] % items.length];
  }

  pickBoolean() {
    return this.pickItem([true, false]);
  }

  pickStudent() {
    return this.pickItem(this.model.state.students);
  }

  async pickLesson(isEligible = (lesson) => !!lesson) {
    return this.pickItem((await this.listLessons()).filter(isEligible));
  }

  pickDate() {
    return addLocalDays(toLocalDate(this.nowMs), this.pickItem([0, -1, -3, -7, -12, 1, 4, 7]));
  }

  /** Few distinct slots, so that lessons collide. The last one crosses midnight. */
  pickSpan() {
    const startTimeMs = toTimeMs(this.pickDate(), this.pickItem([10 * 60, 17 * 60, 23 * 60 + 30]));
    return { startTimeMs, endTimeMs: startTimeMs + 50 * MINUTE_MS };
  }

  pickPriceTerms() {
    return {
      priceMinorUnits: this.pickItem([3000, 2050, 1, 0, 99_999]),
      currencyCode: this.pickItem(['EUR', 'EUR', 'JPY']),
      commissionBasisPoints: this.pickItem([0, 3300, 1250, 10_000]),
    };
  }
}
