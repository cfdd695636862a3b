import { isIP } from 'node:net';
import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import { number, object, string } from 'yup';
import { StartupError } from './StartupError.js';

const REQUIRED_MESSAGE = '${path} is required';
const PORT_MESSAGE = '${path} must be an integer from 0 to 65535';
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

function createUrlSetting(protocols) {
  return string().test({
    skipAbsent: true,
    message: `\${path} must be a URL that starts with ${protocols.map((name) => `${name}//`).join(' or ')}`,
    test: (value) => protocols.includes(URL.parse(value)?.protocol),
  });
}

/** Fastify refuses the prefix length 0, which would trust every client. */
function isProxyRange(text) {
  if (PROXY_RANGE_NAMES.includes(text) || isIP(text)) return true;
  return ipaddr.isValidCIDR(text) && ipaddr.parseCIDR(text)[1] > 0;
}

const environmentSchema = object({
  DATABASE_URL: createUrlSetting(['postgres:', 'postgresql:']).required(REQUIRED_MESSAGE),
  JWT_SECRET: string().required(REQUIRED_MESSAGE).min(32, '${path} must have at least 32 characters'),
  PUBLIC_URL: createUrlSetting(['https:', 'http:'])
    .required(REQUIRED_MESSAGE)
    .matches(/^[^/]*(\/\/[^/?#]*\/?)?$/, '${path} must have no path, query or fragment'),
  SMTP_URL: createUrlSetting(['smtp:', 'smtps:']).required(REQUIRED_MESSAGE),
  MAIL_FROM: string()
    .required(REQUIRED_MESSAGE)
    .matches(/^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, '${path} must be an email address'),
  PHOTO_DIR: string().required(REQUIRED_MESSAGE),
  HOST: string().default('127.0.0.1'),
  PORT: number()
    .typeError(PORT_MESSAGE)
    .integer(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .default(3000),
  TRUST_PROXY: string().test({
    skipAbsent: true,
    message: '${path} must be a comma-separated list of IP addresses or CIDR ranges',
    test: (value) => value.split(',').every((entry) => isProxyRange(entry.trim())),
  }),
  GEOCODER_URL: createUrlSetting(['https:', 'http:']),
  MAPBOX_TOKEN: string().matches(/^pk\./, '${path} must be a public token, which starts with "pk."'),
});

/** Validates `environment` and returns the settings. Throws a StartupError that names each bad variable. */
export function readSettings(environment) {
  const definedEntries = Object.keys(environmentSchema.fields)
    .map((name) => [name, environment[name]?.trim()])
    .filter(([, value]) => value);
  let values;
  try {
    values = environmentSchema.validateSync(Object.fromEntries(definedEntries), { abortEarly: false });
  } catch (error) {
    throw new StartupError(error.errors.join('\n'));
  }
  return {
    databaseUrl: values.DATABASE_URL,
    jwtSecret: values.JWT_SECRET,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    photoDirectory: resolve(values.PHOTO_DIR),
    host: values.HOST,
    port: values.PORT,
    trustProxy: values.TRUST_PROXY ?? false,
    geocoderUrl: values.GEOCODER_URL,
    mapboxToken: values.MAPBOX_TOKEN,
  };
}
