import { setUpActiveSession } from '../../services/__tests__/setUp';
import { getActiveSession, insertSession } from '../sessionRepository';

it.each([
  ['a negative balance', 'UPDATE balance SET minutes = -1'],
  ['creditedSteps above steps', 'UPDATE days SET creditedSteps = steps + 1'],
  ['a day that ends before it starts', 'UPDATE days SET endAt = startAt - 1'],
  ['a refund above the booking', 'UPDATE sessions SET minutesRefunded = minutesBooked + 1'],
  ['an active session without a token', 'UPDATE sessions SET appToken = NULL'],
  ['a credit without its day', 'DELETE FROM days'],
  ['a credit without its rule', 'DELETE FROM rules'],
])('rejects %s', async (_description, sql) => {
  const { device } = await setUpActiveSession();

  expect(() => device.database.execSync(sql)).toThrow('constraint failed');
});

it('rejects a second active session', async () => {
  const { database } = (await setUpActiveSession()).device;
  const session = { ...getActiveSession(database)!, id: 'second' };

  expect(() => insertSession(database, session)).toThrow(
    'UNIQUE constraint failed: sessions.state',
  );
});
