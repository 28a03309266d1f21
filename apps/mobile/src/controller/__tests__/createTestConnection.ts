import { ControllerError } from '../ControllerClient';
import { ControllerConnection } from '../ControllerConnection';
import { BottlingLine, SIMULATOR_IDENTITY } from '../simulator/BottlingLine';
import { SimulatorClient } from '../simulator/SimulatorClient';

export const TIMEOUT_ERROR = new ControllerError('timeout', 'No reply');

/** A connection whose "real" controller is the in-memory line, with settable reachability and serial number. */
export function createTestConnection() {
  const line = new BottlingLine(Date.now);
  const plant = { isReachable: true, serial: 'AAAAAAAA', expectedSerial: undefined as string | undefined };
  const attemptTimesMs: number[] = [];
  let latestClient = new SimulatorClient(line);
  const connection = new ControllerConnection({
    getExpectedSerial: () => plant.expectedSerial,
    setExpectedSerial: (serial) => (plant.expectedSerial = serial),
    createClient() {
      attemptTimesMs.push(Date.now());
      latestClient = new SimulatorClient(line);
      jest
        .spyOn(latestClient, 'getIdentity')
        .mockResolvedValue({ ...SIMULATOR_IDENTITY, serial: plant.serial });
      if (!plant.isReachable) jest.spyOn(latestClient, 'connect').mockRejectedValue(TIMEOUT_ERROR);
      return latestClient;
    },
  });
  return {
    line,
    plant,
    connection,
    attemptTimesMs,
    getClient: () => latestClient,
    getState: () => connection.state.getState(),
    connect: () =>
      connection.connect({ isSimulator: false, ip: '127.0.0.1', port: 44818, slot: 0, timeoutMs: 3000 }),
    dropConnection: () => latestClient.events.next({ type: 'connectionLost', error: TIMEOUT_ERROR }),
  };
}
