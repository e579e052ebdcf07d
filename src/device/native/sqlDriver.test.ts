jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

/** Loads the adapter afresh, since it keeps its connection in module state. */
function loadAdapter() {
  jest.resetModules();
  const { open } = jest.requireMock('@op-engineering/op-sqlite');
  const executeRaw = jest.fn().mockResolvedValue({ rawRows: [], columnNames: [], rowsAffected: 0 });
  open.mockReturnValue({ executeRaw });
  return { open, executeRaw, ...jest.requireActual('./sqlDriver') };
}

test('opening sets the busy timeout and write-ahead logging', async () => {
  const { openNativeSqlDriver, executeRaw } = loadAdapter();

  await openNativeSqlDriver();

  expect(executeRaw.mock.calls).toEqual([
    ['pragma busy_timeout = 5000', []],
    ['pragma journal_mode = wal', []],
  ]);
});

test('execute binds the parameters and returns rows as arrays', async () => {
  const { openNativeSqlDriver, executeRaw } = loadAdapter();
  const driver = await openNativeSqlDriver();
  executeRaw.mockResolvedValue({ rawRows: [['a', null]], columnNames: ['id', 'note'] });

  const rows = await driver.execute('select ?, ?', ['a', null]);

  expect(executeRaw).toHaveBeenLastCalledWith('select ?, ?', ['a', null]);
  expect(rows).toEqual([['a', null]]);
});

test('a retry after a failed pragma reuses the connection', async () => {
  const { openNativeSqlDriver, open, executeRaw } = loadAdapter();
  executeRaw.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(openNativeSqlDriver()).rejects.toThrow('disk I/O error');

  await openNativeSqlDriver();

  expect(open).toHaveBeenCalledTimes(1);
});

test('a retry after a failed open opens the database again', async () => {
  const { openNativeSqlDriver, open } = loadAdapter();
  open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(openNativeSqlDriver()).rejects.toThrow('unable to open');

  await openNativeSqlDriver();

  expect(open).toHaveBeenCalledTimes(2);
});
