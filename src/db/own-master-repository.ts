import { and, eq } from 'drizzle-orm';

import { getCurrentDate } from '@/core/clock';
import type { Master } from '@/domain/masters/master';
import {
  applyOwnMasterEdit,
  buildOwnMaster,
  type OwnMasterFields,
  type OwnMasterMetadata,
} from '@/domain/masters/own-master';
import { RuleError } from '@/domain/rule-error';

import type { Database, QueryContext } from './database';
import { findMaster } from './master-repository';
import { masters } from './schema/masters';

export async function findOwnMaster(context: QueryContext, id: string): Promise<Master | null> {
  const master = await findMaster(context, id);
  return master?.origin === 'own' ? master : null;
}

/** Call it inside database.runTransaction, whose commit reloads the open screens. */
export async function createOwnMaster(
  transaction: QueryContext,
  fields: OwnMasterFields,
): Promise<Master> {
  const master = buildOwnMaster(transaction.createId(), fields, getCurrentDate());
  await transaction.orm.insert(masters).values(master);
  return master;
}

export function updateOwnMaster(
  database: Database,
  id: string,
  metadata: OwnMasterMetadata,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const master = await findOwnMaster(transaction, id);
    if (!master) throw new RuleError('recordNotFound', `no own master has id ${id}`);
    await transaction.orm
      .update(masters)
      .set(applyOwnMasterEdit(master, metadata, getCurrentDate()))
      .where(eq(masters.id, id));
  });
}

/** Analyses keep their own copy of the master's name, citation and accepted values. */
export async function deleteOwnMaster(database: Database, id: string): Promise<void> {
  await database.runTransaction(({ orm }) =>
    orm.delete(masters).where(and(eq(masters.id, id), eq(masters.origin, 'own'))),
  );
}
