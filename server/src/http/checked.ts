import type Joi from 'joi';
import { ApiError } from './ApiError';

const OPTIONS: Joi.ValidationOptions = {
  stripUnknown: { objects: true },
  errors: { wrap: { label: false } },
};

/** Returns the cleaned value, or refuses the request and names the fault. */
export function checked<Value>(
  schema: Joi.Schema<Value>,
  input: unknown,
): Value {
  const result = schema.validate(input, OPTIONS);
  if (result.error) {
    throw new ApiError('invalid_request', result.error.message.slice(0, 300));
  }
  return result.value;
}
