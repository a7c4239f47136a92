import fc from 'fast-check';
import { CALENDAR_PLATFORMS } from '../../dev/fakes/fakeOccurrences';
import { runCleanups } from '../cleanup';
import { createTestContext, type TestContext } from '../createTestContext';
import { ActionContext, UnavailableActionError } from './model/ActionContext';
import { CALENDAR_ACTIONS } from './model/calendarActions';
import { checkInvariants } from './model/invariants';
import { LESSON_ACTIONS } from './model/lessonActions';
import { STUDENT_ACTIONS } from './model/studentActions';
import { TutorModel } from './model/TutorModel';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 4);
const SEED = Number(process.env.PROPERTY_SEED ?? 20270112);
const MAX_COMMAND_COUNT = 200;
const RUN_TIMEOUT_MS = 20_000;

const ACTIONS = { ...STUDENT_ACTIONS, ...LESSON_ACTIONS, ...CALENDAR_ACTIONS };
const INITIAL_ACTION_NAMES = ['addStudent', 'addStudent', 'addPrice', 'addSeries', 'syncCalendar'];
/** The default is 1. Lessons must accumulate and be charged for packages to run out. */
const ACTION_WEIGHTS = {
  syncCalendar: 5,
  confirmLesson: 4,
  saveNote: 3,
  addLessons: 2,
  addPackage: 2,
  changeLink: 2,
  changeClock: 2,
};
const UNDO_WEIGHT = 12;

type Command = fc.AsyncCommand<TutorModel, TestContext>;

function createActionCommand(actionName: string, choices: number[]): Command {
  return {
    check: () => true,
    async run(model, app) {
      const context = new ActionContext(app, model, choices);
      model.previousState = JSON.parse(JSON.stringify(model.state));
      model.undoInApp = null;
      try {
        await ACTIONS[actionName](context);
      } catch (error) {
        if (error instanceof UnavailableActionError) return;
        throw error;
      }
      model.pruneEmptyRecords();
      model.refreshReminders(context.nowMs);
      await checkInvariants(context);
    },
    toString: () => `${actionName}(${choices})`,
  };
}

/** Undo must restore the exact state before the previous action. */
const undoCommand: Command = {
  check: (model) => model.undoInApp !== null,
  async run(model, app) {
    await model.undoInApp();
    model.undoInApp = null;
    model.state = model.previousState;
    await checkInvariants(new ActionContext(app, model));
  },
  toString: () => 'undo',
};

// fast-check's default bias towards the ends of a range would repeat the same few choices.
const choicesArbitrary = fc.noBias(fc.array(fc.nat(119), { minLength: 10, maxLength: 10 }));
const commandArbitraries = [
  ...Object.keys(ACTIONS).flatMap((actionName) =>
    Array(ACTION_WEIGHTS[actionName] ?? 1).fill(
      choicesArbitrary.map((choices) => createActionCommand(actionName, choices)),
    ),
  ),
  ...Array(UNDO_WEIGHT).fill(fc.constant(undoCommand)),
];
const commandsArbitrary = fc.commands(commandArbitraries, { maxCommands: MAX_COMMAND_COUNT, size: 'max' });

test.each(CALENDAR_PLATFORMS)(
  'random actions, clock changes and calendar edits on %s keep the money, package and homework rules',
  (platform) => {
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      const app = await createTestContext();
      app.services.calendar.setState({ platform });
      const initialCommands = INITIAL_ACTION_NAMES.map((actionName) => createActionCommand(actionName, [0]));
      await fc.asyncModelRun(
        () => ({ model: new TutorModel(), real: app }),
        [...initialCommands, ...commands],
      );
    });
    const seed = SEED + CALENDAR_PLATFORMS.indexOf(platform);
    return fc.assert(property.afterEach(runCleanups), {
      seed,
      numRuns: RUN_COUNT,
      includeErrorInReport: true,
      endOnFailure: true,
    });
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
