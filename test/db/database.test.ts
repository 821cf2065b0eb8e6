import { applyMigrations, NewerDatabaseError } from '@/db/migrate';
import { createProject, listProjects } from '@/db/project-repository';
import { projects } from '@/db/schema/projects';
import { createTestConnection, createTestDatabase } from '@test/support/database';
import { buildProjectFields } from '@test/support/records';

const FIRST_SCRIPT = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('first');";
const SECOND_SCRIPT = "INSERT INTO notes VALUES ('second');";
const listNotes = (connection) => connection.executeQuery('SELECT text FROM notes', []);

describe('applyMigrations', () => {
  test('applies only the scripts that are new', async () => {
    const connection = createTestConnection();
    await applyMigrations(connection, [FIRST_SCRIPT]);

    await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

    expect(await listNotes(connection)).toEqual([['first'], ['second']]);
  });

  test('rolls back a script that fails midway', async () => {
    const connection = createTestConnection();

    const migration = applyMigrations(connection, [FIRST_SCRIPT, `${SECOND_SCRIPT} INVALID;`]);

    await expect(migration).rejects.toThrow('syntax error');
    expect(await listNotes(connection)).toEqual([['first']]);
  });

  test('refuses a database from a newer version and leaves its rows', async () => {
    const connection = createTestConnection();
    await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

    await expect(applyMigrations(connection, [FIRST_SCRIPT])).rejects.toThrow(NewerDatabaseError);

    expect(await listNotes(connection)).toEqual([['first'], ['second']]);
  });
});

describe('runTransaction', () => {
  test('does not roll back a write that another caller makes meanwhile', async () => {
    const database = await createTestDatabase();
    await createProject(database, buildProjectFields());

    const failingTransaction = database.runTransaction(async ({ orm }) => {
      await orm.delete(projects);
      await new Promise((resolve) => setImmediate(resolve));
      throw new Error('failure');
    });
    const otherWrite = database.orm.update(projects).set({ name: 'Renamed' });
    await Promise.allSettled([failingTransaction, otherWrite]);

    expect(await listProjects(database, false)).toMatchObject([{ name: 'Renamed' }]);
  });

  test('notifies subscribers of a commit but not of a rollback', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.runTransaction(async () => {});
    await database.runTransaction(() => Promise.reject(new Error('failure'))).catch(() => {});

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
