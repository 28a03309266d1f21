import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, connectSampleProject, renderApp } from './renderApp';

const POINT = createIoPoint(0, { address: 'Batch_Target', kind: 'AI' });

function selectTab(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('tab', { name: new RegExp(name) })));
}

/** Shows the point's live value, then covers its screen for longer than a reading stays live. */
async function coverPointScreen() {
  const { runtime, session, store } = await connectSampleProject();
  store.commitTransaction({ ioPoints: { put: [POINT] } });
  const backgroundSubscriptionCount = session.poller.getSubscriptionCount();
  await renderApp(runtime, `/project/io/${POINT.id}`);
  const reading = session.poller.getReading(POINT.address);
  const valueText = String(reading.status === 'live' && reading.value);
  expect(screen.getByText(valueText)).toBeOnTheScreen();
  await selectTab('Settings');
  // React renders the transition when the first `act` scope ends.
  await advanceTime(500);
  await advanceTime(3000);
  return { session, store, valueText, backgroundSubscriptionCount };
}

test('a covered screen polls nothing and holds no value that a back swipe would reveal as live', async () => {
  const { session, valueText, backgroundSubscriptionCount } = await coverPointScreen();
  expect(session.poller.getSubscriptionCount()).toBe(backgroundSubscriptionCount);
  expect(screen.queryByText(valueText, { includeHiddenElements: true })).toBeNull();
});

test('an uncovered screen shows no value until its first read, instead of a stale one', async () => {
  const { valueText } = await coverPointScreen();
  await selectTab('Projects');
  expect(screen.getByText('–')).toBeOnTheScreen();
  expect(screen.queryByText(/^stale/)).toBeNull();

  await advanceTime(200);
  expect(screen.getByText(valueText)).toBeOnTheScreen();
  expect(screen.queryByText(/^stale/)).toBeNull();
});

test('an uncovered screen shows at once an edit and a disconnection that happened meanwhile', async () => {
  const { session, store, valueText } = await coverPointScreen();
  await act(async () => {
    store.commitTransaction({ ioPoints: { put: [{ ...POINT, status: 'problem' }] } });
    session.connection.disconnect();
  });
  await selectTab('Projects');
  expect(screen.getByRole('radio', { name: 'Problem' })).toBeChecked();
  expect(screen.getByText(valueText)).toBeOnTheScreen();
  expect(screen.getByText(/^stale/)).toBeOnTheScreen();
});

test('a covered trend holds no value, and its chart is marked as stale', async () => {
  const { runtime, session } = await connectSampleProject();
  session.simulator.memory.setValue('Batch_Target', 731);
  session.trends.updateSetup({ tagPaths: ['Batch_Target'] });
  await renderApp(runtime, '/live/trends');
  await advanceTime(500);
  expect(screen.getByText('731')).toBeOnTheScreen();
  await selectTab('Settings');
  await advanceTime(500);
  expect(screen.queryByText('731', { includeHiddenElements: true })).toBeNull();
  expect(screen.getAllByText('Stale', { includeHiddenElements: true })).toHaveLength(1);
});
