interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  /** Hears how many bytes of this request have moved so far. */
  onBytes(bytes: number): void;
}

export interface TransferReply {
  status: number;
  body: string;
}

/** Moves files between disk and the server. Any HTTP status resolves; no answer, or an abort, rejects. */
export interface Transfers {
  /** PUTs the bytes of the file from `start` up to, but not including, `end`. */
  upload(
    request: TransferRequest & { start: number; end: number },
  ): Promise<TransferReply>;
  /** GETs into the file, replacing it. The body is written whatever the status. */
  download(request: TransferRequest): Promise<Pick<TransferReply, 'status'>>;
}
