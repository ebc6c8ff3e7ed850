import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { describe } from 'node:test';
import pg from 'pg';
import { scratchFolder } from './processes.js';

/** The address of a new, empty database. `npm test` starts a PostgreSQL and names it in TEST_POSTGRES_URL. */
export async function newDatabase(dialect, cluster = process.env.TEST_POSTGRES_URL) {
  if (dialect === 'sqlite') return join(scratchFolder(), 'fleet.sqlite');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(cluster);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return cluster.replace(/\w+$/, name);
}

/** Declares a suite once for each database. */
export function onEachDatabase(title, declare) {
  describe(`${title}, on SQLite`, () => declare('sqlite'));
  const skip = !process.env.TEST_POSTGRES_URL && 'no PostgreSQL is running for the tests';
  describe(`${title}, on PostgreSQL`, { skip }, () => declare('postgres'));
}
