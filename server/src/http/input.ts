import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type Joi from 'joi';
import { idSchema } from '../../../src/course/format/schema';
import { ApiError } from './ApiError';
import { checked } from './checked';
import { parseJson } from './parseJson';

const MAX_JSON_BYTES = 256 * 1024;

const pathIdSchema = idSchema
  .required()
  .messages({ 'string.pattern.name': 'The id in the address must be a UUID' });

export function idInPath(request: Request): string {
  return checked(pathIdSchema, request.params.id);
}

export async function readBody(
  request: Request,
  response: Response,
  limit: number,
): Promise<Buffer> {
  // Express would take in the whole of an oversized body before it answered.
  if (Number(request.get('Content-Length')) > limit) {
    throw new ApiError('too_large', `The body may have at most ${limit} bytes`);
  }
  await promisify(express.raw({ limit, type: () => true }))(request, response);
  return request.body ?? Buffer.alloc(0);
}

export async function readJson<Body>(
  request: Request,
  response: Response,
  schema: Joi.ObjectSchema<Body>,
): Promise<Body> {
  const body = await readBody(request, response, MAX_JSON_BYTES);
  return checked(schema, parseJson(body));
}
