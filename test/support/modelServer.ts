import { json } from 'node:stream/consumers';
import { standInAnswer } from '../../dev/model/standInModel';
import { createCourseWriter } from '../../server/src/ai/writer/createCourseWriter';
import { createOpenAiStyleModel } from '../../server/src/ai/writer/openAiStyleModel';
import { listen } from '../../server/src/http/listen';

export const completion = (content, finish_reason = 'stop') => ({
  body: JSON.stringify({ choices: [{ finish_reason, message: { content } }] }),
});

const sound = answer => completion(JSON.stringify(answer));

/** A model whose outline is sound, and whose lessons hold these stages. */
export const withStages = change => answer =>
  sound(answer.stages ? { stages: change(answer.stages) } : answer);

/** Each turns the right answer into a reply, or into none. */
export const MODELS = {
  sound,
  truncated: answer =>
    completion(JSON.stringify(answer).slice(0, 90), 'length'),
  malformed: () => completion('Certainly! Here is your course:'),
  'wrong-count': withStages(stages => stages.slice(1)),
  429: () => ({ status: 429 }),
  500: () => ({ status: 500 }),
  silent: () => null,
};

/** A local HTTP server that plays the model, and the real writer pointed at it. */
export async function startModelServer(settings = {}) {
  const listener = await listen('127.0.0.1', 0);
  const server = {
    reply: MODELS.sound,
    calls: [],
    writer: createCourseWriter(
      createOpenAiStyleModel({
        baseUrl: `${listener.url}/v1`,
        model: 'small',
        ...settings,
      }),
    ),
    stop: () => listener.close(0),
  };
  listener.answerWith(async (request, response) => {
    const { url, headers } = request;
    const body = await json(request);
    const call = {
      url,
      headers,
      body,
      ...body.response_format.json_schema,
      isOpen: true,
    };
    server.calls.push(call);
    response.on('close', () => (call.isOpen = false));
    const reply = server.reply(
      standInAnswer(JSON.parse(body.messages[1].content)),
    );
    if (reply) {
      response.writeHead(reply.status ?? 200).end(reply.body);
    }
  });
  return server;
}
