import type Joi from 'joi';
import type { MessageKey } from '../UserError';
import { CourseFault, type Place } from './CourseFault';

const FAULT_BY_JOI_CODE: Record<string, MessageKey> = {
  'any.only': 'rules.fault.oneOf',
  'any.required': 'rules.fault.required',
  'array.length': 'rules.fault.exactCount',
  'array.max': 'rules.fault.tooMany',
  'number.base': 'rules.fault.notNumber',
  'number.integer': 'rules.fault.notWhole',
  'number.max': 'rules.fault.atMost',
  'number.min': 'rules.fault.atLeast',
  'string.empty': 'rules.fault.required',
  'string.hex': 'rules.fault.notColor',
  'string.max': 'rules.fault.tooLong',
  'string.pattern.name': 'rules.fault.notId',
};

const OPTIONS: Joi.ValidationOptions = {
  stripUnknown: { objects: true },
  errors: { render: false },
};

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Validates one object of the document. Null means the same as absent, and unknown keys are dropped. */
export function checkFields<Fields>(
  schema: Joi.ObjectSchema,
  input: unknown,
  place: Place,
): Fields {
  if (!isRecord(input)) {
    throw new CourseFault(place, 'rules.fault.notObject');
  }
  const present = Object.fromEntries(
    Object.entries(input).filter(
      ([key, value]) => value !== null && key !== '__proto__',
    ),
  );
  const { value, error } = schema.validate(present, OPTIONS);
  const fault = error?.details[0];
  if (fault) {
    throw new CourseFault(
      place,
      FAULT_BY_JOI_CODE[fault.type] ?? 'rules.fault.invalid',
      {
        field: fault.path.join('.'),
        limit: fault.context?.limit,
        choices: fault.context?.valids?.join(', '),
      },
    );
  }
  return value;
}
