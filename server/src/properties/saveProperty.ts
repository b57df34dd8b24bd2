import {addHours} from 'date-fns';
import type {Database} from '../database/database.js';
import type {Dependencies} from '../dependencies.js';
import {createValidationError} from '../http/ProblemError.js';
import {lockUser} from '../profile/lockUser.js';
import {clampUpdatedAt, isStaleWrite} from '../sync/lastWriteWins.js';
import {assertNotDeleted, assertOwnership, createNotFoundError} from '../sync/records.js';
import {queueValuation} from '../valuations/queueValuation.js';
import type {Property, PropertyInput} from './endpoints.js';
import {assertWithinPlan} from './planRules.js';
import {findProperty, toProperty} from './queries.js';
import type {PropertyRow} from './tables.js';

type PropertyFields = Omit<PropertyInput, 'updatedAt'> & {updatedAt: Date};

const MAX_UTC_OFFSET_HOURS = 14;
const VALUATION_FIELDS = ['addressLine', 'postcode', 'type', 'floorAreaM2'] as const;
const PENDING_LOCATION = {locationStatus: 'pending', lat: null, lng: null, country: null} as const;

/** The user's time zone is unknown, so a date is in the future only if it is so everywhere. */
function assertPurchaseDateNotInFuture(purchaseDate: string, now: Date): void {
  if (purchaseDate > addHours(now, MAX_UTC_OFFSET_HOURS).toISOString().slice(0, 10)) {
    throw createValidationError([
      {field: 'purchaseDate', message: 'purchaseDate must not be in the future'},
    ]);
  }
}

/** `createdAt` strictly increases per user, because it decides which properties a plan covers. */
async function getNextCreatedAt(transaction: Database, userId: string, now: Date): Promise<Date> {
  const newest = await transaction
    .selectFrom('properties')
    .select('createdAt')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest && newest.createdAt >= now ? new Date(newest.createdAt.getTime() + 1) : now;
}

async function insertProperty(
  transaction: Database,
  {id, userId}: {id: string; userId: string},
  fields: PropertyFields,
  now: Date,
): Promise<PropertyRow> {
  const createdAt = await getNextCreatedAt(transaction, userId, now);
  await assertWithinPlan(transaction, {userId, createdAt}, now, 'plan_limit_reached');
  return transaction
    .insertInto('properties')
    .values({...fields, id, userId, createdAt})
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}

async function updateProperty(
  transaction: Database,
  stored: PropertyRow,
  fields: PropertyFields,
  now: Date,
): Promise<PropertyRow> {
  await assertWithinPlan(transaction, stored, now, 'property_read_only');
  const hasPostcodeChanged = fields.postcode !== stored.postcode;
  const hasAddressChanged = hasPostcodeChanged || fields.addressLine !== stored.addressLine;
  return transaction
    .updateTable('properties')
    .set({
      ...fields,
      ...(hasPostcodeChanged && PENDING_LOCATION),
      ...(hasAddressChanged && {epcBand: null}),
    })
    .where('id', '=', stored.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Stores `input` unless a later write exists, and returns the stored property. */
export function saveProperty(
  {database, clock}: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  id: string,
  input: PropertyInput,
): Promise<Property> {
  return database.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    await assertNotDeleted(transaction, userId, [id]);
    const stored = await findProperty(transaction, id);
    assertOwnership(stored, userId);

    const now = clock();
    if (stored && isStaleWrite(input.updatedAt, stored.updatedAt)) {
      return toProperty(stored);
    }
    assertPurchaseDateNotInFuture(input.purchaseDate, now);

    const fields = {...input, updatedAt: clampUpdatedAt(input.updatedAt, stored?.updatedAt, now)};
    const saved = stored
      ? await updateProperty(transaction, stored, fields, now)
      : await insertProperty(transaction, {id, userId}, fields, now);
    if (VALUATION_FIELDS.some(field => saved[field] !== stored?.[field])) {
      await queueValuation(transaction, saved);
    }
    return toProperty(saved);
  });
}
