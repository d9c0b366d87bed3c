import AsyncStorage from '@react-native-async-storage/async-storage';

import { openTestOutbox, RETRY_DELAY_MS } from '../../support/outboxFixture';
import { delayResponses, dropResponses, failRequests } from '../../support/serverFaults';
import { listRequests } from '../../support/testServer';

const CREATE_ROUTE = 'POST /meal-logs';
const RULE_VIOLATION = { status: 422, code: 'date_in_future' };
const SERVER_ERROR = { status: 500, code: 'internal_error' };
const EDIT = { action: 'update', note: 'Edited', recordedAt: '2026-03-04T13:00:00.000+01:00' };

/** Completes the work in progress, and then `retryCount` timed retries. */
function runSender(retryCount = 0) {
  return jest.advanceTimersByTimeAsync(retryCount * RETRY_DELAY_MS);
}

async function openOutboxWithRejectedMeal() {
  const fixture = await openTestOutbox();
  const endFault = failRequests(fixture.server, CREATE_ROUTE, RULE_VIOLATION);
  const item = await fixture.enqueueMeal({ note: 'Rejected' });
  await runSender();
  endFault();
  return { ...fixture, item };
}

describe('sending', () => {
  it('sends an item only after the previous one is acknowledged', async () => {
    const { server, outbox, enqueueMeal } = await openTestOutbox();
    delayResponses(server, CREATE_ROUTE);

    await enqueueMeal({ note: 'First' });
    await enqueueMeal({ note: 'Second' });
    await runSender();

    expect(server.db.mealLogs).toMatchObject([{ note: 'First' }]);
    expect(outbox.getItems()).toHaveLength(2);
  });

  it('keeps the order after a failure', async () => {
    const { server, enqueueMeal } = await openTestOutbox();
    const endFault = failRequests(server, CREATE_ROUTE, SERVER_ERROR);
    await enqueueMeal({ note: 'First' });
    await enqueueMeal({ note: 'Second' });
    await runSender();

    endFault();
    await runSender(1);

    expect(server.db.mealLogs).toMatchObject([{ note: 'First' }, { note: 'Second' }]);
  });

  it('stores one row when a response is lost', async () => {
    const { server, outbox, enqueueMeal } = await openTestOutbox();
    const endFault = dropResponses(server, CREATE_ROUTE);
    await enqueueMeal();
    await runSender();

    endFault();
    await runSender(1);

    expect(listRequests(server, CREATE_ROUTE)).toHaveLength(2);
    expect(server.db.mealLogs).toHaveLength(1);
    expect(outbox.getItems()).toEqual([]);
  });

  it('repeats an acknowledged item whose removal from disk failed', async () => {
    const { server, disk, outbox, enqueueMeal } = await openTestOutbox();
    disk.removeItem = jest.fn(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('I/O'));

    await enqueueMeal();
    await runSender(1);

    expect(server.db.mealLogs).toHaveLength(1);
    expect(outbox.getItems()).toEqual([]);
  });

  it('does not take a 200 without a record as an acknowledgement', async () => {
    const { server, outbox, enqueueMeal } = await openTestOutbox();
    server.handleRequest = async () => ({ status: 200, body: '<html>Maintenance</html>' });

    await enqueueMeal();
    await runSender();

    expect(outbox.getItems()).toMatchObject([{ status: 'pending' }]);
  });

  it('sends nothing after stopSending', async () => {
    const { server, outbox, enqueueMeal } = await openTestOutbox();
    failRequests(server, CREATE_ROUTE, SERVER_ERROR);
    await enqueueMeal();
    await runSender();

    outbox.stopSending();
    await runSender(3);

    expect(listRequests(server, CREATE_ROUTE)).toHaveLength(1);
  });
});

describe('failures', () => {
  it.each([408, 429, 500, 503])('retries %i without end while /health fails', async (status) => {
    const { server, outbox, enqueueMeal } = await openTestOutbox();
    failRequests(server, CREATE_ROUTE, { status, code: 'any_code' });
    failRequests(server, 'GET /health', SERVER_ERROR);

    await enqueueMeal();
    await runSender(29);

    expect(listRequests(server, CREATE_ROUTE)).toHaveLength(30);
    expect(outbox.getItems()).toMatchObject([{ status: 'pending' }]);
  });

  it('rejects an item after ten failures while /health answers', async () => {
    const { server, outbox, enqueueMeal } = await openTestOutbox();
    failRequests(server, CREATE_ROUTE, SERVER_ERROR);

    await enqueueMeal();
    await runSender(29);

    expect(listRequests(server, CREATE_ROUTE)).toHaveLength(10);
    expect(outbox.getItems()).toMatchObject([{ status: 'rejected', errorCode: 'internal_error' }]);
  });

  it('restarts the failure count when /health fails', async () => {
    const { server, outbox, enqueueMeal } = await openTestOutbox();
    failRequests(server, CREATE_ROUTE, SERVER_ERROR);
    await enqueueMeal();
    await runSender(8);

    const endOutage = failRequests(server, 'GET /health', SERVER_ERROR);
    await runSender(1);
    endOutage();
    await runSender(9);

    expect(outbox.getItems()).toMatchObject([{ status: 'pending' }]);
  });

  it('never rejects an item for a 401', async () => {
    const { server, outbox, enqueueMeal } = await openTestOutbox();
    server.db.userIdsByToken.clear();

    await enqueueMeal();
    await runSender(29);

    expect(outbox.getItems()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('a rejected item', () => {
  it('keeps its text and reason while other records are sent', async () => {
    const { server, outbox, enqueueMeal } = await openOutboxWithRejectedMeal();

    await enqueueMeal({ note: 'Other' });
    await runSender();

    expect(server.db.mealLogs).toMatchObject([{ note: 'Other' }]);
    expect(outbox.getItems()).toMatchObject([
      { status: 'rejected', errorCode: 'date_in_future', record: { note: 'Rejected' } },
    ]);
  });

  it('is sent again by retryItem', async () => {
    const { server, outbox, item } = await openOutboxWithRejectedMeal();

    await outbox.retryItem(item.id);
    await runSender();

    expect(server.db.mealLogs).toMatchObject([{ note: 'Rejected' }]);
  });

  it('is removed from disk by discardItem', async () => {
    const { disk, outbox, item } = await openOutboxWithRejectedMeal();

    await outbox.discardItem(item.id);

    expect(await disk.getAllKeys()).toEqual([]);
  });

  it('is replaced by a later edit, which creates the row', async () => {
    const { server, outbox, enqueueMeal, item } = await openOutboxWithRejectedMeal();

    await enqueueMeal({ ...item.record, ...EDIT });
    await runSender();

    expect(server.db.mealLogs).toMatchObject([{ note: 'Edited' }]);
    expect(outbox.getItems()).toEqual([]);
  });

  it('is replaced by an edit that was queued before the rejection', async () => {
    const { server, outbox, enqueueMeal } = await openTestOutbox();
    failRequests(server, CREATE_ROUTE, SERVER_ERROR);
    const item = await enqueueMeal();
    await enqueueMeal({ ...item.record, ...EDIT });

    failRequests(server, CREATE_ROUTE, RULE_VIOLATION);
    await runSender(1);

    expect(server.db.mealLogs).toMatchObject([{ note: 'Edited' }]);
    expect(outbox.getItems()).toEqual([]);
  });

  it('is removed by a later delete of its record', async () => {
    const { server, outbox, enqueueMeal, item } = await openOutboxWithRejectedMeal();

    await enqueueMeal({ ...item.record, action: 'delete' });
    await runSender();

    expect(server.db.mealLogs).toEqual([]);
    expect(outbox.getItems()).toEqual([]);
  });
});
