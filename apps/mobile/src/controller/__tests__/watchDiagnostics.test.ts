import { startSimController } from '@ferrule/dev/SimController/SimController';
import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import { firstValueFrom, toArray } from 'rxjs';

import type { DiagnosticsSnapshot } from '../../domain/diagnostics/snapshot';
import { ControllerError, type ControllerClient } from '../ControllerClient';
import { createDeviceProbe } from '../ethernetIp';
import { pingAddress } from '../pingAddress';
import { DIAGNOSTICS_INTERVAL_MS, watchDiagnostics } from '../watchDiagnostics';

afterEach(() => jest.useRealTimers());

test('a timeout skips one round, a protocol error affects one part, and latency needs no tag', async () => {
  jest.useFakeTimers();
  const { session } = openTestProject({ fields: { name: 'Line 3', useSimulator: true } });
  await session.connect();
  const client = session.connection.state.getState().client as ControllerClient;
  jest
    .spyOn(client, 'readNetworkStatus')
    .mockRejectedValueOnce(new ControllerError('timeout', 'No reply'))
    .mockRejectedValueOnce(new ControllerError('protocol', 'Short reply'));
  const snapshots: DiagnosticsSnapshot[] = [];
  const subscription = watchDiagnostics(session.connection, client).subscribe((snapshot) =>
    snapshots.push(snapshot),
  );
  await jest.advanceTimersByTimeAsync(2 * DIAGNOSTICS_INTERVAL_MS);
  subscription.unsubscribe();
  session.close();

  expect(snapshots).toMatchObject([
    {
      clock: { driftMs: 2400 },
      network: undefined,
      failures: { network: 'Short reply' },
      latencySamplesMs: [7],
    },
    { network: { hostname: 'bottling-plc' }, latencySamplesMs: [7, 5] },
  ]);
});

test('pinging the connected controller opens no further socket', async () => {
  const controller = await startSimController();
  const { runtime, session } = openTestProject();
  try {
    await session.connect({ controllerIp: '127.0.0.1', port: controller.port });
    const socketCount = controller.getAcceptedSocketCount();
    const probe = createDeviceProbe(runtime.accessPolicy.getSocketFactory());
    const address = { ip: '127.0.0.1', port: controller.port, timeoutMs: 3000 };
    const attempts = await firstValueFrom(pingAddress(session.connection, probe, address).pipe(toArray()));
    expect(attempts).toMatchObject(Array(4).fill({ identity: { serial: '00C0FFEE' } }));
    expect(controller.getAcceptedSocketCount()).toBe(socketCount);
  } finally {
    session.close();
    await controller.close();
  }
});
