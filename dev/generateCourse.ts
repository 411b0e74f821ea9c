import { v5 } from 'uuid';
import {
  createCourse,
  createElement,
  createLesson,
  createStage,
  createTrigger,
} from '../src/course/create';
import {
  SHAPE_KINDS,
  type Course,
  type Stage,
  type StageElement,
} from '../src/course/types';

export interface CourseSize {
  lessons: number;
  stages: number;
  elements: number;
}

export const COURSE_SIZES = {
  usual: { lessons: 5, stages: 6, elements: 10 },
  tenTimes: { lessons: 20, stages: 15, elements: 10 },
  largest: { lessons: 50, stages: 30, elements: 40 },
} satisfies Record<string, CourseSize>;

const WORDS =
  'open close check turn lift the inlet outlet valve seal pin guard slowly until it stops pressure gauge'.split(
    ' ',
  );

const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

/** A valid course for tests and benchmarks. The same size and seed give the same course. */
export function generateCourse(size: CourseSize, seed: number): Course {
  // Park and Miller's generator.
  let state = (seed % 2147483646) + 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const between = (least: number, most: number, digits: number) =>
    Number((least + random() * (most - least)).toFixed(digits)) + 0;
  const oneOf = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)] as Item;
  const words = (count: number) => times(count, () => oneOf(WORDS)).join(' ');
  const id = () => v5(`${seed} ${random()}`, v5.URL);

  const element = (index: number): StageElement =>
    createElement({
      id: id(),
      name: `Part ${index + 1}`,
      ...(index % 5 === 4
        ? { kind: 'text', text: words(3), fontSize: 14 }
        : { kind: 'shape', shape: oneOf(SHAPE_KINDS) }),
      posX: between(-0.4, 0.4, 3),
      posY: between(0.05, 0.8, 3),
      posZ: between(-0.3, 0.3, 3),
      rotY: between(0, 40, 1),
      scale: between(0.3, 0.8, 2),
      color: `#${between(0x404040, 0xffffff, 0).toString(16).toUpperCase()}`,
    });

  const stage = (index: number): Stage => {
    const elements = times(size.elements, element);
    const triggers = times(Math.floor(size.elements / 4), () =>
      createTrigger({
        id: id(),
        ownerType: 'element',
        ownerId: oneOf(elements).id,
        event: 'tap',
        action: 'show',
        targetId: oneOf(elements).id,
      }),
    );
    return createStage({
      id: id(),
      title: `Stage ${index + 1}`,
      instruction: words(10),
      elements,
      triggers,
    });
  };

  const lessons = times(size.lessons, index =>
    createLesson({
      id: id(),
      title: `Lesson ${index + 1}`,
      stages: times(size.stages, stage),
    }),
  );
  return createCourse({ id: id(), title: `Generated course ${seed}`, lessons });
}
