import Joi from 'joi';
import { MAX_LENGTH, type Range } from '../../../../src/course/limits';
import type { TextField } from '../../../../src/course/text';

// Joi states these rules as JSON Schema too, so the model is held to what is checked.

export const text = (field: TextField) =>
  Joi.string()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/^ | $/g, '')
    .max(MAX_LENGTH[field]);

export const oneOf = (values: string[]) => Joi.string().valid(...values);

export const listOf = (item: Joi.Schema, { min, max }: Range) =>
  Joi.array().items(item).min(min).max(max);

export const exactly = (count: number): Range => ({ min: count, max: count });

/** Every field is required. A model writes them in this order. */
export const record = <Fields>(fields: Record<keyof Fields, Joi.Schema>) =>
  Joi.object<Fields>(
    Object.fromEntries(
      Object.entries<Joi.Schema>(fields).map(([key, field]) => [
        key,
        field.required(),
      ]),
    ) as Joi.SchemaMap<Fields>,
  );
