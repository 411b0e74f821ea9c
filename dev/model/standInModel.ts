import type { ChatModel } from '../../server/src/ai/writer/ChatModel';
import type { Outline, PropPart } from '../../server/src/ai/writer/outline';
import type {
  WrittenLesson,
  WrittenStage,
} from '../../server/src/ai/writer/stages';
import type { GenerationRequest } from '../../src/course/api/generation';
import { asName } from '../../src/course/templates/cards';

type Brief = GenerationRequest & { earlierLessons?: string[] };

const LESSON_TITLES = [
  'Get ready',
  'Do the job',
  'Check the result',
  'Find a fault',
  'Hand over',
];

const PARTS: PropPart[] = [
  {
    name: 'Handwheel',
    purpose: 'You turn it to open or close.',
    form: 'wheel',
    color: 'red',
  },
  {
    name: 'Stem',
    purpose: 'It carries the turn inside.',
    form: 'rod',
    color: 'steel',
  },
  {
    name: 'Body',
    purpose: 'It holds the working parts.',
    form: 'ball',
    color: 'blue',
  },
  {
    name: 'Pipe',
    purpose: 'It carries the flow.',
    form: 'pipe',
    color: 'grey',
  },
];

const STAGES: WrittenStage[] = [
  {
    template: 'explain',
    title: 'Before you start',
    heading: 'Good work starts with a plan',
    points: ['Read the manual', 'Lay out your tools', 'Tell those affected'],
    instruction: 'Read the three points, then go on.',
  },
  {
    template: 'labelParts',
    title: 'Know the parts',
    heading: 'A practice valve',
    instruction: 'Tap each part to see its name.',
  },
  {
    template: 'warning',
    title: 'Stay safe',
    heading: 'Stored energy can injure you',
    precautions: ['Wear eye protection', 'Switch off and lock out'],
    instruction: 'Tap each precaution to confirm it.',
  },
  {
    template: 'doStep',
    title: 'Shut it off',
    heading: 'Turn the handwheel clockwise',
    partNumber: 1,
    instruction: 'Turn until it stops. Tap the handwheel.',
  },
  {
    template: 'inOrder',
    title: 'Put it in order',
    heading: 'Making equipment safe',
    steps: [
      { text: 'Switch off', feedback: 'Nothing can be locked while it runs.' },
      { text: 'Lock out', feedback: 'Once it is off, your lock keeps it off.' },
      { text: 'Prove it is dead', feedback: 'The test comes last.' },
    ],
    instruction: 'Tap the steps in the order you would do them.',
  },
  {
    template: 'question',
    title: 'Check yourself',
    heading: 'Who may remove your lock?',
    rightAnswer: {
      text: 'Only you',
      feedback: 'Only you know that you are clear.',
    },
    wrongAnswers: [
      {
        text: 'Any colleague',
        feedback: 'They cannot know that you have finished.',
      },
      { text: 'The next shift', feedback: 'They fit locks of their own.' },
      { text: 'Whoever has a key', feedback: 'Nobody else should have one.' },
    ],
    instruction: 'Tap the right answer.',
  },
];

/** Answers any topic with the same few stages, taking the six templates in turn. */
export function standInAnswer({
  topic,
  lessons,
  stagesPerLesson,
  earlierLessons,
}: Brief): Outline | WrittenLesson {
  if (earlierLessons) {
    const first = (earlierLessons.length * stagesPerLesson) % STAGES.length;
    return {
      stages: [...STAGES, ...STAGES].slice(first, first + stagesPerLesson),
    };
  }
  return {
    title: asName(topic),
    description:
      'Written by the stand-in model, which gives the same stages for every topic. Set AI_BASE_URL to use a real one.',
    lessons: LESSON_TITLES.slice(0, lessons).map(title => ({
      title,
      goal: title,
      parts: PARTS,
    })),
  };
}

export const standInModel: ChatModel = {
  ask: async ({ brief }) => standInAnswer(brief as Brief),
};
