import {open} from '@op-engineering/op-sqlite';
import {createDatabase} from '../../src/native/createDatabase';

// Importing op-sqlite throws without its native module.
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

/** Like op-sqlite's connection, this one is closed by `delete` even if the deletion then fails. */
function createConnection({rows, deleteError = null}) {
  let isClosed = false;
  return {
    executeSync() {
      if (isClosed) throw new Error('The database is closed');
      return {rows};
    },
    delete() {
      isClosed = true;
      if (deleteError !== null) throw deleteError;
    },
  };
}

const selectRows = database => database.executeSql('SELECT 1', []);

beforeEach(() => {
  open.mockImplementation(() => createConnection({rows: ['new connection']}));
});

test('statements share one connection', () => {
  open.mockReturnValueOnce(createConnection({rows: ['first connection']}));
  const database = createDatabase();

  selectRows(database);

  expect(selectRows(database)).toEqual(['first connection']);
});

test('a file that cannot be opened fails the first statement, not the creation', () => {
  open.mockImplementationOnce(() => {
    throw new Error('could not open database');
  });

  const database = createDatabase();

  expect(() => selectRows(database)).toThrow('could not open database');
});

test('a statement after a deletion opens a new connection', () => {
  const database = createDatabase();

  database.deleteFile();

  expect(selectRows(database)).toEqual(['new connection']);
});

test('a statement after a failed deletion opens a new connection', () => {
  open.mockReturnValueOnce(createConnection({rows: [], deleteError: new Error('file not found')}));
  const database = createDatabase();

  expect(() => database.deleteFile()).toThrow('file not found');

  expect(selectRows(database)).toEqual(['new connection']);
});
