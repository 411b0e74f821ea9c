import { createElement, createStage, createTrigger } from '../create';
import { MAX_LENGTH } from '../limits';
import { fitsLength } from '../text';
import { referenceFault, withoutSpareFields } from '../triggerRules';
import {
  ELEMENT_KINDS,
  type Stage,
  type StageElement,
  type Trigger,
} from '../types';
import { checkFields, isRecord } from './checkFields';
import { CourseFault, type Place } from './CourseFault';
import {
  anyElementSchema,
  elementSchemas,
  stageSchema,
  triggerSchema,
} from './schema';

/** Records the part's id, and refuses one that the document has used already. */
export function claimId<Part extends { id: string }>(
  part: Part,
  place: Place,
  usedIds: Set<string>,
): Part {
  if (usedIds.has(part.id)) {
    throw new CourseFault(place, 'rules.fault.repeatedId');
  }
  usedIds.add(part.id);
  return part;
}

function parseElement(
  input: unknown,
  index: number,
  stagePlace: Place,
  usedIds: Set<string>,
): StageElement {
  const { name, kind } = isRecord(input) ? input : { name: null, kind: null };
  const hasName =
    typeof name === 'string' &&
    name !== '' &&
    fitsLength(name, MAX_LENGTH.name);
  const place: Place = [
    ...stagePlace,
    hasName ? ['element', name] : ['unnamedElement', index + 1],
  ];
  const knownKind = ELEMENT_KINDS.find(candidate => candidate === kind);
  const schema = knownKind ? elementSchemas[knownKind] : anyElementSchema;
  return claimId(
    createElement(checkFields(schema, input, place)),
    place,
    usedIds,
  );
}

function parseTrigger(
  input: unknown,
  stageId: string,
  elements: StageElement[],
  place: Place,
): Trigger {
  const trigger = createTrigger(checkFields(triggerSchema, input, place));
  const fault = referenceFault({ id: stageId, elements }, trigger);
  if (fault) {
    throw new CourseFault(place, fault, { action: trigger.action });
  }
  return withoutSpareFields(trigger);
}

/** Validates one stage and fills in its defaults. Throws a CourseFault. */
export function parseStage(
  input: unknown,
  place: Place = [],
  usedIds = new Set<string>(),
): Stage {
  const stage = claimId(
    createStage(checkFields(stageSchema, input, place)),
    place,
    usedIds,
  );
  const elements = stage.elements.map((element, index) =>
    parseElement(element, index, place, usedIds),
  );
  const triggers = stage.triggers.map((trigger, index) => {
    const triggerPlace: Place = [...place, ['trigger', index + 1]];
    return claimId(
      parseTrigger(trigger, stage.id, elements, triggerPlace),
      triggerPlace,
      usedIds,
    );
  });
  return { ...stage, elements, triggers };
}
