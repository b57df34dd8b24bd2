import type {ProblemCode} from '../api/ApiError';
import type {Transaction} from './localStore';
import type {StoredRecord} from './storedRecord';
import type {Table, Tables} from './tables';

const LIMIT_REFUSAL_CODES: (ProblemCode | null)[] = [
  'subscription_required',
  'plan_limit_reached',
  'property_read_only',
  'mortgage_limit_reached',
];

/**
 * Queues the changes that were refused for a limit, which a tier change or a deletion may have
 * lifted. Returns whether there were any.
 */
export function requeueLimitRefusals(tables: Tables, transaction: Transaction): boolean {
  const recordTables: Table<StoredRecord<unknown>>[] = [
    tables.profile,
    tables.properties,
    tables.mortgages,
  ];
  let hasRequeued = false;
  for (const table of recordTables) {
    table.entries.forEach((record, id) => {
      if (record.syncStatus === 'refused' && LIMIT_REFUSAL_CODES.includes(record.refusalCode)) {
        transaction.setEntry(table, id, {...record, syncStatus: 'pending', refusalCode: null});
        hasRequeued = true;
      }
    });
  }
  return hasRequeued;
}
