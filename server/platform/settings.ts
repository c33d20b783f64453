import path from 'node:path';
import * as z from 'zod';

/** A mistake by whoever runs a command. It is printed as one message, with no stack. */
export class OperatorError extends Error {}

const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const PORT_RANGE = 'must be a whole number from 0 to 65535';
const COUNT = 'must be a whole number above 0';
const S3_REQUIRED = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_RANGE)
    .int(PORT_RANGE)
    .min(0, PORT_RANGE)
    .max(65535, PORT_RANGE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://meals.example.org').refine(
    (url) => !url || !URL.canParse(url) || new URL(url).href === `${new URL(url).origin}/`,
    'must have no path, such as https://meals.example.org'
  ),
  DATA_DIR: z.string().default('./data'),
  WEB_DIR: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .toLowerCase()
    .regex(
      /^(true|false|\d+|[\da-f.:/, ]*[.:][\da-f.:/, ]*)$/,
      'must be the number of proxies in front of the server, or their addresses'
    )
    .default('false'),
  MAX_REQUESTS: z.coerce.number(COUNT).int(COUNT).min(1, COUNT).default(5000),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/name')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.org'),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}\.[\w.-]+$/,
      'must be a team and bundle id, such as ABCDE12345.app.mealdecider'
    )
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name, such as app.mealdecider')
    .default('app.mealdecider'),
  ANDROID_APP_FINGERPRINTS: z
    .string()
    .toUpperCase()
    .regex(
      /^([\dA-F]{2}(:[\dA-F]{2}){31}[, ]*)+$/,
      'must be SHA-256 fingerprints such as 14:6D:…:E5, with commas between them'
    )
    .optional(),
});

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Settings {
  port: number;
  host: string;
  /** Unset means the address that the server listens on. Links use `platform.publicUrl`. */
  publicUrl?: string;
  dataDir: string;
  webDir?: string;
  trustProxy: number | string;
  maxRequests: number;
  logLevel: (typeof LOG_LEVELS)[number];
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  s3?: S3Settings;
  /** The phone apps that may open this server's links. */
  iosAppId?: string;
  androidApp?: { id: string; fingerprints: string[] };
}

/** "true" means one proxy: trusting every hop would let a caller name its own address. */
function proxiesToTrust(setting: string): number | string {
  if (setting === 'true') return 1;
  if (setting === 'false') return 0;
  return /^\d+$/.test(setting) ? Number(setting) : setting;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const parsed = environmentSchema.safeParse(given);
  const faults =
    parsed.error?.issues.map(({ path, message }) => `${path.join()} ${message}.`) ?? [];
  if (S3_REQUIRED.some((name) => given[name])) {
    const missing = S3_REQUIRED.filter((name) => !given[name]);
    faults.push(...missing.map((name) => `${name} is needed with the other S3_* settings.`));
  }
  if (!parsed.success || faults.length > 0) throw new OperatorError(faults.join('\n'));

  const set = parsed.data;
  return {
    port: set.PORT,
    host: set.HOST,
    publicUrl: set.PUBLIC_URL && new URL(set.PUBLIC_URL).origin,
    dataDir: path.resolve(set.DATA_DIR),
    webDir: set.WEB_DIR && path.resolve(set.WEB_DIR),
    trustProxy: proxiesToTrust(set.TRUST_PROXY),
    maxRequests: set.MAX_REQUESTS,
    logLevel: set.LOG_LEVEL,
    databaseUrl: set.DATABASE_URL,
    smtpUrl: set.SMTP_URL,
    mailFrom: set.MAIL_FROM,
    iosAppId: set.IOS_APP_ID,
    androidApp: set.ANDROID_APP_FINGERPRINTS
      ? {
          id: set.ANDROID_APP_ID,
          fingerprints: set.ANDROID_APP_FINGERPRINTS.match(/[^, ]+/g) ?? [],
        }
      : undefined,
    s3:
      set.S3_ENDPOINT && set.S3_BUCKET && set.S3_ACCESS_KEY_ID && set.S3_SECRET_ACCESS_KEY
        ? {
            endpoint: set.S3_ENDPOINT,
            bucket: set.S3_BUCKET,
            region: set.S3_REGION,
            accessKeyId: set.S3_ACCESS_KEY_ID,
            secretAccessKey: set.S3_SECRET_ACCESS_KEY,
          }
        : undefined,
  };
}
