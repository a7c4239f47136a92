import type { BuiltInErrorTagId } from '../../src/domain/errorTag';

export interface SampleTopic {
  coveredText: string;
  errorsText: string;
  homeworkText: string;
  errorTagIds: BuiltInErrorTagId[];
  /** The plan that the previous lesson's note records for this topic. */
  planText: string;
}

type TopicRow = [
  planText: string,
  coveredText: string,
  errorsText: string,
  homeworkText: string,
  errorTagIds: BuiltInErrorTagId[],
];

const TOPIC_ROWS: TopicRow[] = [
  [
    'Present perfect vs past simple, then tell the Lisbon trip story',
    'Present perfect vs past simple. Told a travel story with good detail.',
    '“I have been there last year” → “I was there last year”',
    'Workbook page 14',
    ['verbTenses', 'prepositions'],
  ],
  [
    'Job interview role-play',
    'Job interview role-play: strengths, weaknesses and salary questions.',
    '“Actually I work at…” → “Currently I work at…”',
    'Prepare answers to five interview questions',
    ['falseFriends', 'fluency'],
  ],
  [
    'Conditionals',
    'First and second conditionals, with “What would you do?” cards.',
    '“If I would have time” → “If I had time”',
    'Write six sentences with “if”',
    ['verbTenses', 'wordOrder'],
  ],
  [
    'Ordering in a restaurant',
    'Restaurant dialogues: ordering, complaining politely and paying.',
    '',
    '',
    ['articles', 'pronunciation'],
  ],
  [
    'Phrasal verbs with get and take',
    'Phrasal verbs with get and take. Short podcast on city life.',
    '“I get up it” → “I pick it up”',
    'Learn ten phrasal verbs from the list',
    ['vocabulary', 'articles'],
  ],
  [
    'Writing formal emails',
    'Formal emails: openings, requests and sign-offs.',
    '“I look forward to hear” → “to hearing”',
    'Draft an email to a client',
    ['spelling', 'articles', 'falseFriends'],
  ],
  [
    'Asking indirect questions',
    'Indirect questions and small talk at conferences.',
    '“Do you know where is it?” → “where it is”',
    'Workbook page 9, ex. 2–3',
    ['questions', 'wordOrder', 'articles'],
  ],
  [
    'Phone calls at work',
    'Phone calls at work: taking messages and asking to repeat.',
    '',
    'Listen to episode 4 and note new phrases',
    ['pronunciation', 'prepositions'],
  ],
  [
    'Describing photos',
    'Describing photos. Comparatives and superlatives.',
    '“More better” → “better”',
    '',
    ['verbTenses'],
  ],
  [
    'Holiday vocabulary',
    'Holiday vocabulary. Making and declining invitations politely.',
    '“It depends of” → “It depends on”',
    'Record a 2-minute story',
    ['prepositions', 'verbTenses'],
  ],
  [
    'Reported speech',
    'Reported speech, using news headlines.',
    '“She said me” → “She told me”',
    '',
    ['verbTenses', 'wordOrder', 'prepositions'],
  ],
  [
    'Irregular past verbs',
    'Irregular past verbs. Read a short article on remote work and discussed it.',
    '“I have went” → “I went”',
    'Workbook page 12, ex. 1–4',
    ['verbTenses', 'wordOrder'],
  ],
];

const SAMPLE_TOPICS: SampleTopic[] = TOPIC_ROWS.map(
  ([planText, coveredText, errorsText, homeworkText, errorTagIds]) => ({
    planText,
    coveredText,
    errorsText,
    homeworkText,
    errorTagIds,
  }),
);

/** Cycles through the topics. `topicIndex` can be negative. */
export function getSampleTopic(topicIndex: number): SampleTopic {
  return SAMPLE_TOPICS.at(topicIndex % SAMPLE_TOPICS.length) as SampleTopic;
}
