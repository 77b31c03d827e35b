import { userInfo } from 'node:os';

import { Client } from 'pg';

import { DATABASE_URL } from './environment';

/** Arranges a state that the API cannot produce for one test alone, such as a date in the past. */
export async function executeSql(statement: string, values: unknown[]): Promise<void> {
  const url = new URL(DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client(url.href);
  await client.connect();
  try {
    await client.query(statement, values);
  } finally {
    await client.end();
  }
}
