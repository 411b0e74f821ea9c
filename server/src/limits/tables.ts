import { EntitySchema } from 'typeorm';

/** The columns that rate-limiter-flexible expects. */
interface RateCount {
  key: string;
  points: number;
  /** Milliseconds since 1970. */
  expire: string | null;
}

export const RateCounts = new EntitySchema<RateCount>({
  name: 'rate_counts',
  columns: {
    key: { type: 'text', primary: true },
    points: { type: 'integer' },
    expire: { type: 'bigint', nullable: true },
  },
});
