import axios from 'axios';
import { UserError } from '../course/UserError';
import type { Device } from '../device/Device';
import { isDiskFull } from '../storage/diskSpace';
import { CloudError } from './CloudError';
import { isSuccess, readReply, type Reply } from './replies';
import { watchCall, type CallWatch } from './watchCall';

export interface ApiSetup {
  device: Pick<Device, 'serverUrl' | 'transfers' | 'files'>;
  isOnline(): boolean;
  language(): string;
  /** Without it, only the open routes answer. */
  credentials?: {
    accessToken: string;
    /** Aborts when the user signs out. */
    signal: AbortSignal;
    onRefused(): void;
  };
}

interface CallOptions {
  signal?: AbortSignal;
  /** How long the call may go without progress; 30 s unless given. */
  patienceMs?: number;
}

interface FileOptions extends CallOptions {
  path: string;
  onBytes?(bytes: number): void;
}

interface UploadOptions extends FileOptions {
  headers: Headers;
  start: number;
  end: number;
}

type Headers = Record<string, string>;
type Outgoing = CallWatch & { url: string; headers: Headers };

export type Api = ReturnType<typeof createApi>;

/** The server's routes. Whatever goes wrong on the way there rejects with a CloudError. */
export function createApi({
  device,
  isOnline,
  language,
  credentials,
}: ApiSetup) {
  const { serverUrl, transfers, files } = device;

  function unanswered(cause: unknown): never {
    throw isDiskFull(cause)
      ? new UserError('common.diskFull')
      : new CloudError(isOnline() ? 'unreachable' : 'offline');
  }

  async function send<Body>(
    route: string,
    { signal, patienceMs, headers }: CallOptions & { headers?: Headers },
    carry: (outgoing: Outgoing) => Promise<Reply>,
  ): Promise<Body> {
    const allHeaders = {
      ...headers,
      'Accept-Language': language(),
      ...(credentials && {
        Authorization: `Bearer ${credentials.accessToken}`,
      }),
    };
    const reply = await watchCall(
      [signal, credentials?.signal].filter(given => given !== undefined),
      watch => carry({ ...watch, url: serverUrl + route, headers: allHeaders }),
      patienceMs,
    );
    if (reply.status === 401) {
      credentials?.onRefused();
    }
    return readReply(reply);
  }

  const transferOf = (
    { progressed, ...outgoing }: Outgoing,
    { path, onBytes }: FileOptions,
  ) => ({
    ...outgoing,
    path,
    onBytes(bytes: number) {
      progressed();
      onBytes?.(bytes);
    },
  });

  return {
    call: <Body = void>(
      method: 'GET' | 'PUT' | 'POST' | 'DELETE',
      route: string,
      options: CallOptions & { body?: object | string; headers?: Headers } = {},
    ) =>
      send<Body>(route, options, async ({ progressed, ...outgoing }) => {
        const { status, data, headers } = await axios<string>({
          ...outgoing,
          method,
          data: options.body,
          // Left to itself, iOS gives up after a minute of silence.
          timeout: options.patienceMs && 2 * options.patienceMs,
          responseType: 'text',
          validateStatus: null,
          onDownloadProgress: progressed,
        }).catch(unanswered);
        const retryAfterSeconds = Number(headers['retry-after']) || undefined;
        return { status, body: data, retryAfterSeconds };
      }),

    upload: <Body>(route: string, options: UploadOptions) =>
      send<Body>(route, options, outgoing =>
        transfers
          .upload({ ...options, ...transferOf(outgoing, options) })
          .catch(unanswered),
      ),

    download: (route: string, options: FileOptions) =>
      send<void>(route, options, async outgoing => {
        const { status } = await transfers
          .download(transferOf(outgoing, options))
          .catch(unanswered);
        const body = isSuccess(status) ? '' : files.readText(options.path);
        return { status, body: await body };
      }),
  };
}
