import { join } from 'node:path';
import envPaths from 'env-paths';

/** A file in the user's data folder. */
export function dataFile(name) {
  return join(envPaths('fleet-ticketing', { suffix: '' }).data, name);
}

function wholeNumber(env, name, fallback, least, most) {
  const value = env[name] ? Number(env[name]) : fallback;
  if (Number.isInteger(value) && value >= least && value <= most) return value;
  throw new Error(`${name} must be a whole number from ${least} to ${most}, not "${env[name]}"`);
}

function origin(env, name) {
  if (!env[name]) return null;
  if (/^https?:\/\//.test(env[name]) && URL.canParse(env[name])) return new URL(env[name]).origin;
  throw new Error(`${name} must be an address like https://fleet.example.com, not "${env[name]}"`);
}

/** The settings that the environment gives, with their defaults. */
export function readSettings(env = process.env) {
  return {
    databaseUrl: env.DATABASE_URL || dataFile('fleet.sqlite'),
    host: env.HOST || '127.0.0.1',
    port: wholeNumber(env, 'PORT', 8080, 0, 65_535),
    requestsPerMinute: wholeNumber(env, 'REQUESTS_PER_MINUTE', 6000, 1, Number.MAX_SAFE_INTEGER),
    trustProxy: env.TRUST_PROXY || false,
    publicUrl: origin(env, 'PUBLIC_URL'),
    logLevel: env.LOG_LEVEL || 'info',
  };
}
