import Joi from 'joi';
import { WriterError } from '../CourseWriter';
import type { ChatModel, Question } from './ChatModel';

export interface ModelSettings {
  /** Ends in /v1. */
  baseUrl: string;
  model: string;
  apiKey?: string;
}

interface Completion {
  choices: [{ finish_reason?: unknown; message: { content?: string | null } }];
}

/** llama.cpp answers 503 while it loads a model, and Ollama when its queue is full. */
const BUSY_STATUSES = [429, 503];

/** With its prompt, an answer fits the 4,096 tokens that Ollama gives a small machine. */
const MAX_TOKENS = 2600;

const TEMPERATURE = 0.4;

const completionSchema = Joi.object<Completion>({
  choices: Joi.array()
    .items(
      Joi.object({
        message: Joi.object({
          content: Joi.string().allow('', null),
        }).required(),
      }),
    )
    .min(1)
    .required(),
}).prefs({ allowUnknown: true });

function bodyOf(
  model: string,
  { name, instructions, brief, schema }: Question,
) {
  return JSON.stringify({
    model,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(brief) },
    ],
    response_format: { type: 'json_schema', json_schema: { name, schema } },
    max_tokens: MAX_TOKENS,
    temperature: TEMPERATURE,
  });
}

async function readCompletion(response: Response): Promise<Completion> {
  if (!response.ok) {
    await response.body?.cancel();
    throw new WriterError(
      BUSY_STATUSES.includes(response.status) ? 'ai_busy' : 'ai_failed',
      `The model server answered ${response.status}`,
    );
  }
  try {
    return await completionSchema.validateAsync(await response.json());
  } catch {
    throw new WriterError(
      'ai_failed',
      'The model server sent no chat completion',
    );
  }
}

function answerIn({
  choices: [{ finish_reason, message }],
}: Completion): unknown {
  if (finish_reason !== 'stop') {
    throw new WriterError('invalid_ai_output', 'The answer was cut short');
  }
  try {
    return JSON.parse(message.content ?? '');
  } catch {
    throw new WriterError('invalid_ai_output', 'The answer is not JSON');
  }
}

/** Any server with the `/chat/completions` route and JSON schemas, such as llama.cpp or Ollama. */
export function createOpenAiStyleModel({
  baseUrl,
  model,
  apiKey,
}: ModelSettings): ChatModel {
  return {
    async ask(question, signal) {
      const response = await fetch(`${baseUrl}/chat/completions`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
        },
        body: bodyOf(model, question),
        signal,
      }).catch((failure: Error & { cause?: NodeJS.ErrnoException }) => {
        // The failure's own message can quote the address or the key.
        throw new WriterError(
          'ai_failed',
          `The model server was not reached: ${failure.cause?.code ?? failure.name}`,
        );
      });
      return answerIn(await readCompletion(response));
    },
  };
}
