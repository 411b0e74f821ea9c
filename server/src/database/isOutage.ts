import { QueryRunnerAlreadyReleasedError } from 'typeorm';

/** Socket errors, and PostgreSQL's classes for connections, deadlocks, resources and shutdown. */
const OUTAGE_CODE = /^(E(?!RR_)[A-Z_]+|(08|40|53|57|58)\w{3})$/;
/** The failures that pg gives no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection error)/;

/** Tells a database that is away from a fault in our own code. */
export function isOutage(failure: NodeJS.ErrnoException): boolean {
  return (
    failure instanceof QueryRunnerAlreadyReleasedError ||
    OUTAGE_CODE.test(failure.code ?? '') ||
    OUTAGE_MESSAGE.test(failure.message)
  );
}
