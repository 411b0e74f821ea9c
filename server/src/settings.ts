import Joi from 'joi';
import { MEGABYTE } from '../../src/course/limits';
import type { ModelSettings } from './ai/writer/openAiStyleModel';
import type { S3Settings } from './media/stores/s3Store';
import { DEFAULT_POLICY, type Policy } from './Services';

export interface Settings {
  host: string;
  port: number;
  logLevel: string;
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  smsUrl: string | null;
  media: { folder: string } | { s3: S3Settings };
  ai: ModelSettings | null;
  policy: Policy;
}

export class SettingsError extends Error {}

const text = Joi.string().trim().empty('');
const whole = Joi.number().integer().min(0).empty('');

const address = (...schemes: string[]) =>
  text
    .pattern(new RegExp(`^(${schemes.join('|')})://`))
    .message(`{#label} must start with ${schemes.join(':// or ')}://`);
const url = (...schemes: string[]) =>
  address(...schemes).custom((value: string, { error }) =>
    URL.canParse(value) ? value : error('string.uri'),
  );
const webRoot = url('http', 'https').replace(/\/+$/, '');

const neededWith = (other: string, schema: Joi.Schema) =>
  schema.when(other, { is: Joi.exist(), then: Joi.required() });

const listOf = (item: Joi.Schema, kind: string) =>
  text.custom((value: string, { message }) => {
    const items = Joi.array()
      .items(item)
      .validate(value.split(/[\s,]+/).filter(Boolean));
    return items.error
      ? message({ custom: `{#label} must list ${kind}` })
      : items.value;
  });

const modelSchema = Joi.object({
  AI_BASE_URL: webRoot,
  AI_MODEL: neededWith('AI_BASE_URL', text),
  AI_API_KEY: text,
});

const serverSchema = modelSchema
  .keys({
    DATABASE_URL: address('postgres', 'postgresql').required(),
    // Migrating takes two connections.
    DATABASE_POOL_SIZE: whole.min(2).default(10),
    SMTP_URL: url('smtp', 'smtps').required(),
    MAIL_FROM: text
      .pattern(/@/)
      .message('{#label} must hold an e-mail address')
      .required(),
    PUBLIC_URL: webRoot.required(),
    MEDIA_DIR: text
      .when('S3_ENDPOINT', { not: Joi.exist(), then: Joi.required() })
      .messages({
        'any.required': '{#label} is required unless S3_ENDPOINT is set',
      }),
    S3_ENDPOINT: webRoot,
    S3_BUCKET: neededWith('S3_ENDPOINT', text),
    S3_ACCESS_KEY_ID: neededWith('S3_ENDPOINT', text),
    S3_SECRET_ACCESS_KEY: neededWith('S3_ENDPOINT', text),
    S3_REGION: text.default('us-east-1'),
    HOST: text.default('127.0.0.1'),
    PORT: whole.port().default(4000),
    LOG_LEVEL: text.valid('info', 'error', 'silent').default('info'),
    TRUSTED_PROXIES: listOf(
      Joi.string().ip(),
      'IP addresses or subnets',
    ).default(DEFAULT_POLICY.trustedProxies),
    STORAGE_QUOTA_MB: whole.default(
      DEFAULT_POLICY.storageQuotaBytes / MEGABYTE,
    ),
    SMS_URL: url('http', 'https'),
    AI_DAILY_QUOTA: whole.min(1).default(DEFAULT_POLICY.aiDailyQuota),
    APPLE_TEAM_ID: text.uppercase().alphanum().length(10),
    ANDROID_CERT_SHA256: listOf(
      Joi.string()
        .uppercase()
        .pattern(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
      'SHA-256 fingerprints, as keytool prints them',
    ).default([]),
  })
  .with('S3_BUCKET', 'S3_ENDPOINT')
  .messages({ 'object.with': '{#peer} is required with {#main}' });

/** Throws a SettingsError with a line for each missing or wrong variable, and never its value. */
function check(schema: Joi.ObjectSchema, environment: NodeJS.ProcessEnv) {
  const { value, error } = schema.validate(
    { ...environment },
    {
      allowUnknown: true,
      abortEarly: false,
      errors: { wrap: { label: false } },
    },
  );
  if (error) {
    throw new SettingsError(
      error.details.map(({ message }) => message).join('\n'),
    );
  }
  return value;
}

export function readModelSettings(
  environment: NodeJS.ProcessEnv,
): ModelSettings | null {
  const {
    AI_BASE_URL: baseUrl,
    AI_MODEL: model,
    AI_API_KEY: apiKey,
  } = check(modelSchema, environment);
  return baseUrl ? { baseUrl, model, apiKey } : null;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const env = check(serverSchema, environment);
  return {
    host: env.HOST,
    port: env.PORT,
    logLevel: env.LOG_LEVEL,
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    smsUrl: env.SMS_URL ?? null,
    media: env.S3_ENDPOINT
      ? {
          s3: {
            endpoint: env.S3_ENDPOINT,
            region: env.S3_REGION,
            bucket: env.S3_BUCKET,
            accessKeyId: env.S3_ACCESS_KEY_ID,
            secretAccessKey: env.S3_SECRET_ACCESS_KEY,
          },
        }
      : { folder: env.MEDIA_DIR },
    ai: readModelSettings(environment),
    policy: {
      ...DEFAULT_POLICY,
      publicUrl: env.PUBLIC_URL,
      trustedProxies: env.TRUSTED_PROXIES,
      storageQuotaBytes: env.STORAGE_QUOTA_MB * MEGABYTE,
      aiDailyQuota: env.AI_DAILY_QUOTA,
      appleTeamId: env.APPLE_TEAM_ID ?? null,
      androidCertificates: env.ANDROID_CERT_SHA256,
    },
  };
}
