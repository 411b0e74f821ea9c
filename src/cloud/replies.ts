import { ERROR_STATUS, type ErrorBody } from '../course/api/errors';
import type { TransferReply } from '../device/transfers';
import { CloudError } from './CloudError';

export interface Reply extends TransferReply {
  retryAfterSeconds?: number;
}

export const isSuccess = (status: number) => status >= 200 && status < 300;

function parseBody(body: string): Partial<ErrorBody> | null {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** The JSON of a good reply. Any other is thrown as a CloudError. */
export function readReply<Body>({
  status,
  body,
  retryAfterSeconds,
}: Reply): Body {
  const json = parseBody(body);
  if (isSuccess(status) && (json || body === '')) {
    return json as Body;
  }
  if (json?.error?.code) {
    throw new CloudError(json.error.code, { ...json, retryAfterSeconds });
  }
  // Something answered in the server's place: its proxy, or a guest network's sign-in page.
  throw new CloudError(
    status === ERROR_STATUS.too_large ? 'too_large' : 'unreachable',
  );
}
