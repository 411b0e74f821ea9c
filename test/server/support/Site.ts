import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { startInbox } from '../../../dev/backend/inbox';
import { createScratchDatabase } from '../../../dev/backend/postgres';
import {
  buildProductionServer,
  startServerProcess,
} from '../../../dev/backend/productionServer';
import { POOL_SIZE, startBackend } from '../../../dev/backend/startBackend';
import { createLogger } from '../../../server/src/logger';
import { Client } from './Client';
import { eventually } from './eventually';
import { newEmail } from './fixtures';

export const PUBLIC_URL = 'https://learn.benchstep.test';

/** One installation: a database, a media store, an inbox, and servers that take turns. */
class Site {
  urls = [];
  turn = 0;
  logSources = [];
  cleanUps = [];
  nextUrl = () => this.urls[this.turn++ % this.urls.length];
  visitor = new Client(this.nextUrl);
  storedKeys = () => readdir(this.mediaDir);

  async open() {
    const database = await createScratchDatabase();
    this.afterwards(database.drop);
    this.databaseUrl = database.url;
    this.mediaDir = await mkdtemp(join(tmpdir(), 'benchstep-media-'));
    this.afterwards(() => rm(this.mediaDir, { recursive: true }));
    this.connection = await this.connect();
  }

  afterwards(cleanUp) {
    this.cleanUps.push(cleanUp);
  }

  async close() {
    const cleanUp = this.cleanUps.pop();
    if (cleanUp) {
      try {
        await cleanUp();
      } finally {
        await this.close();
      }
    }
  }

  async connect() {
    const connection = new pg.Client(this.databaseUrl);
    await connection.connect();
    this.afterwards(() => connection.end());
    return connection;
  }

  async sql(text, ...values) {
    return (await this.connection.query(text, values)).rows;
  }

  /** Runs the server in this process, in place of any that ran here before. */
  async serveHere(options = {}) {
    if (this.backend) {
      await this.backend.stop();
    } else {
      this.afterwards(() => this.backend?.stop());
    }
    let log = '';
    this.logSources.push(() => log);
    this.backend = await startBackend({
      databaseUrl: this.databaseUrl,
      mediaDir: this.mediaDir,
      port: 0,
      publicUrl: PUBLIC_URL,
      logger: createLogger('info', { write: line => (log += line) }),
      ...options,
    });
    this.urls = [this.backend.apiUrl];
    this.mailUrl = this.backend.mailUrl;
  }

  /** Builds the production server, and prepares the settings for `startProcess`. */
  async prepareProduction() {
    this.build = await buildProductionServer();
    this.afterwards(this.build.remove);
    const inbox = await startInbox();
    this.afterwards(inbox.stop);
    this.mailUrl = inbox.mailUrl;
    this.settings = {
      DATABASE_URL: this.databaseUrl,
      DATABASE_POOL_SIZE: POOL_SIZE,
      SMTP_URL: inbox.smtpUrl,
      SMS_URL: inbox.smsUrl,
      MAIL_FROM: 'codes@benchstep.test',
      MEDIA_DIR: this.mediaDir,
      PUBLIC_URL,
    };
  }

  async startProcess(settings = {}, launcher = []) {
    const server = await startServerProcess(
      [...launcher, ...this.build.command],
      { ...this.settings, ...settings },
    );
    this.afterwards(() => server.stop());
    this.logSources.push(server.output);
    this.urls = [server.url];
    return server;
  }

  log = () => this.logSources.map(read => read()).join('');

  async messagesTo(recipient) {
    const { body } = await new Client(() => this.mailUrl).get('/');
    return body.filter(({ to }) => to === recipient);
  }

  async lastCode(recipient) {
    const [{ text }] = await this.messagesTo(recipient);
    return /\d{6}/.exec(text)[0];
  }

  async requestCode(email) {
    const reply = await this.visitor.post('/auth/code', { email });
    expect(reply.outcome).toBe('204');
    return this.lastCode(email);
  }

  verify = (email, code) => this.visitor.post('/auth/verify', { email, code });

  async signIn(email = newEmail()) {
    const reply = await this.verify(email, await this.requestCode(email));
    expect(reply.outcome).toBe('200');
    return new Client(this.nextUrl, reply.body);
  }

  /** Waits until a server is storing a body of this client's, and returns its key. */
  pieceUnderWay = client =>
    eventually(async () => {
      const [{ key }] = await this.sql(
        'SELECT key FROM media_pieces WHERE owner_id = $1 AND writing_since IS NOT NULL',
        client.user.id,
      );
      return key;
    });

  /** Makes the server's writes to a table wait until the returned function is called. */
  async holdUpWritesTo(table) {
    const holder = await this.connect();
    await holder.query(`BEGIN; LOCK ${table} IN SHARE MODE`);
    return () => holder.query('ROLLBACK');
  }

  untilHeldUp = statements =>
    eventually(async () => {
      const waiting = await this.sql(
        `SELECT FROM pg_stat_activity WHERE datname = current_database()
         AND application_name = 'benchstep' AND wait_event_type = 'Lock'`,
      );
      expect(waiting).toHaveLength(statements);
    });

  /** Every row of every table, as text. */
  async dump() {
    let text = '';
    for (const { tablename } of await this.sql(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
    )) {
      text += JSON.stringify(
        await this.sql(`SELECT t::text FROM ${tablename} t`),
      );
    }
    return text;
  }
}

/** A site that lasts for the enclosing `describe`. `start` gives it its servers. */
export function createSite(start = site => site.serveHere()) {
  const site = new Site();
  beforeAll(async () => {
    await site.open();
    await start(site);
  });
  afterAll(() => site.close());
  return site;
}
