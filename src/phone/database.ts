import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../core/base/services/database';
import { toConnection } from './connection';

export const database: Database = {
  open: async () => toConnection(await openDatabaseAsync('book.db')),
};
