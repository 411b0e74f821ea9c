import { EntitySchema } from 'typeorm';
import { reference } from '../database/references';

export interface UserRow {
  id: string;
  email: string;
  phone: string | null;
  /** A number that has been texted a code, and is used for nothing else. */
  unconfirmedPhone: string | null;
  createdAt: Date;
}

export const Users = new EntitySchema<UserRow>({
  name: 'users',
  columns: {
    id: { type: 'uuid', primary: true },
    email: { type: 'text', unique: true },
    phone: { type: 'text', nullable: true },
    unconfirmedPhone: { type: 'text', nullable: true },
    createdAt: { type: 'timestamptz' },
  },
});

interface Session {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
}

export const Sessions = new EntitySchema<Session>({
  name: 'sessions',
  columns: {
    tokenHash: { type: 'text', primary: true },
    userId: { type: 'uuid' },
    expiresAt: { type: 'timestamptz' },
  },
  foreignKeys: [reference('userId', 'users')],
  indices: [{ columns: ['userId'] }],
});

interface OneTimeCode {
  purposeHash: string;
  salt: Buffer;
  codeHash: Buffer;
  tries: number;
  expiresAt: Date;
}

export const OneTimeCodes = new EntitySchema<OneTimeCode>({
  name: 'one_time_codes',
  columns: {
    purposeHash: { type: 'text', primary: true },
    salt: { type: 'bytea' },
    codeHash: { type: 'bytea' },
    tries: { type: 'integer' },
    expiresAt: { type: 'timestamptz' },
  },
});
