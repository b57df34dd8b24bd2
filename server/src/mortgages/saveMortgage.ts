import type {Database} from '../database/database.js';
import type {Dependencies} from '../dependencies.js';
import {LIMITS} from '../http/limits.js';
import {createValidationError, ProblemError} from '../http/ProblemError.js';
import {lockUser} from '../profile/lockUser.js';
import {assertWithinPlan} from '../properties/planRules.js';
import {findProperty} from '../properties/queries.js';
import type {PropertyRow} from '../properties/tables.js';
import {clampUpdatedAt, isStaleWrite} from '../sync/lastWriteWins.js';
import {assertNotDeleted, assertOwnership, createNotFoundError} from '../sync/records.js';
import type {Mortgage, MortgageInput} from './endpoints.js';
import {findMortgage, toMortgage} from './queries.js';
import type {MortgageRow} from './tables.js';

async function getParentProperty(
  transaction: Database,
  userId: string,
  propertyId: string,
): Promise<PropertyRow> {
  const property = await findProperty(transaction, propertyId);
  assertOwnership(property, userId);
  if (!property) {
    throw new ProblemError('property_not_synced', `Store the property first: id=${propertyId}`);
  }
  return property;
}

async function insertMortgage(transaction: Database, mortgage: MortgageRow): Promise<MortgageRow> {
  const {mortgageCount} = await transaction
    .selectFrom('mortgages')
    .select(({fn}) => fn.countAll<number>().as('mortgageCount'))
    .where('propertyId', '=', mortgage.propertyId)
    .executeTakeFirstOrThrow();
  if (mortgageCount >= LIMITS.maxMortgagesPerProperty) {
    throw new ProblemError(
      'mortgage_limit_reached',
      `A property has at most ${LIMITS.maxMortgagesPerProperty} mortgages`,
    );
  }
  return transaction
    .insertInto('mortgages')
    .values(mortgage)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError(mortgage.id));
}

function updateMortgage(transaction: Database, {id, ...fields}: MortgageRow): Promise<MortgageRow> {
  return transaction
    .updateTable('mortgages')
    .set(fields)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Stores `input` unless a later write exists, and returns the stored mortgage. */
export function saveMortgage(
  {database, clock}: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  id: string,
  input: MortgageInput,
): Promise<Mortgage> {
  return database.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    await assertNotDeleted(transaction, userId, [id, input.propertyId]);
    const stored = await findMortgage(transaction, id);
    assertOwnership(stored, userId);
    if (stored && isStaleWrite(input.updatedAt, stored.updatedAt)) {
      return toMortgage(stored);
    }

    const property = await getParentProperty(transaction, userId, input.propertyId);
    if (stored && stored.propertyId !== property.id) {
      throw createValidationError([{field: 'propertyId', message: 'propertyId must not change'}]);
    }
    const now = clock();
    await assertWithinPlan(transaction, property, now, 'property_read_only');

    const updatedAt = clampUpdatedAt(input.updatedAt, stored?.updatedAt, now);
    const mortgage = {...input, id, userId, updatedAt};
    return toMortgage(
      await (stored
        ? updateMortgage(transaction, mortgage)
        : insertMortgage(transaction, mortgage)),
    );
  });
}
