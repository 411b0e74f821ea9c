import { ApiError } from './ApiError';

const MAX_DEPTH = 32;
/** The largest course has fewer than 400,000 objects and lists. */
const MAX_CONTAINERS = 1_000_000;

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPEN_LIST = 0x5b;
const CLOSE_LIST = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

/** JSON.parse has no limits of its own, and turns 64 MB of brackets into gigabytes. */
function isModest(json: Uint8Array): boolean {
  let depth = 0;
  let containers = 0;
  for (let at = 0; at < json.length; at += 1) {
    const byte = json[at];
    if (byte === QUOTE) {
      do {
        at += json[at] === BACKSLASH ? 2 : 1;
      } while (at < json.length && json[at] !== QUOTE);
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth += 1;
      containers += 1;
      if (depth > MAX_DEPTH || containers > MAX_CONTAINERS) {
        return false;
      }
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth -= 1;
    }
  }
  return true;
}

/** An empty body counts as an empty object. */
export function parseJson(body: Uint8Array): unknown {
  if (!isModest(body)) {
    throw new ApiError(
      'invalid_request',
      `The JSON is nested more than ${MAX_DEPTH} deep or has too many objects`,
    );
  }
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(body);
    return text === '' ? {} : JSON.parse(text);
  } catch (failure) {
    throw new ApiError(
      'invalid_request',
      `The body is not valid JSON: ${(failure as Error).message}`,
    );
  }
}
