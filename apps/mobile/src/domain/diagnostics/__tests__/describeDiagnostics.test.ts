import { REAL } from '../../../controller/simulator/dataTypes';
import { describeDiagnostics } from '../describeDiagnostics';
import { listPingItems } from '../ping';
import { computeClockDriftMs, updateCounterHistory, type DiagnosticsSnapshot } from '../snapshot';
import type { ControllerIdentity, EthernetPortStatus } from '../types';

const IDENTITY: ControllerIdentity = {
  vendorId: 1,
  deviceType: 2,
  productCode: 3,
  productName: 'Drive',
  revision: '1.002',
  serial: '0000ABCD',
  family: 'generic',
  faultBits: [],
};

function describeSnapshot(
  fields: Partial<DiagnosticsSnapshot>,
  input: Partial<Parameters<typeof describeDiagnostics>[0]> = {},
) {
  const snapshot = {
    readAtMs: 125_000,
    connectedAtMs: 1000,
    identity: IDENTITY,
    latencySamplesMs: [4, 6, 20],
    failures: {},
    ...fields,
  };
  const { findings, latency, tiles, controller, networkSections } = describeDiagnostics({
    snapshot,
    counterHistory: {},
    ...input,
  });
  const items = [latency, ...tiles, ...[controller, ...networkSections].flatMap((section) => section.items)];
  return { findings, items: Object.fromEntries(items.map((item) => [item.label, item])) };
}

function createNetwork(port: Partial<EthernetPortStatus>) {
  return { ports: [{ portNumber: 1, errorCounters: {}, ...port }] };
}

test('an unreported field is described as "not reported"', () => {
  const { items, findings } = describeSnapshot({});
  const reportedItems = Object.values(items).filter(({ value }) => value !== 'not reported');
  expect(reportedItems.map(({ label, value }) => `${label}: ${value}`)).toEqual([
    'Latency, mean: 10 ms',
    'Connected for: 2 min 04 s',
    'Product name: Drive',
    'Revision: 1.002',
    'Serial: 0000ABCD',
    'Fault bits: None',
  ]);
  expect(Object.keys(items)).toEqual(
    expect.arrayContaining(['Uptime', 'Key switch', 'MAC', 'Error counters']),
  );
  expect(findings).toEqual([]);
});

test.each([
  [3450, '+2.4 s'],
  [1020, '0.0 s'],
  [-3_598_950, '-3,600 s'],
  [-900_000_000_000, '-10416 d 16 h'],
])(
  'a controller time of %d ms is a drift of %s at the midpoint of the request',
  (controllerTimeMs, expectedText) => {
    const clock = { controllerTimeMs, driftMs: computeClockDriftMs(controllerTimeMs, 1000, 1100) };
    expect(describeSnapshot({ clock }).items['Clock drift']?.value).toBe(expectedText);
  },
);

test.each([
  [90_000, '1 d 01 h'],
  [-5, 'unreadable'],
  [NaN, 'unreadable'],
])('an uptime tag with the value %d shows %s', (value, expectedText) => {
  const reading = {
    status: 'live',
    readAtMs: 0,
    value,
    type: REAL.type,
  } as const;
  expect(describeSnapshot({}, { uptimeTag: { path: 'Seconds', reading } }).items.Uptime?.value).toBe(
    expectedText,
  );
});

test('half duplex is a finding only for a port with a link', () => {
  const listFindings = (isLinkUp: boolean) =>
    describeSnapshot({ network: createNetwork({ isFullDuplex: false, isLinkUp }) }).findings;
  expect(listFindings(true)).toMatchObject([{ title: 'Port 1 runs at half duplex' }]);
  expect(listFindings(false)).toEqual([]);
});

test.each([
  [[40, 40], undefined],
  [[40, 0], undefined],
  [[40, 43, 47], 'rising: +7'],
  [[40, 43, 0, 2], 'rising: +5'],
])('the counter values %j are described as %s', (values, expectedDetail) => {
  const networks = values.map((fcsErrors) => createNetwork({ errorCounters: { fcsErrors } }));
  const counterHistory = networks.reduce(updateCounterHistory, {});
  const { items, findings } = describeSnapshot({ network: networks.at(-1) }, { counterHistory });
  expect(items['FCS errors']?.detail).toBe(expectedDetail);
  expect(findings).toHaveLength(expectedDetail ? 1 : 0);
});

test('a ping with a loss lists every attempt', () => {
  const attempts = [
    { identity: IDENTITY, roundTripMs: 4 },
    { errorKind: 'timeout', message: 'No reply' },
    { identity: IDENTITY, roundTripMs: 8 },
  ] as const;
  expect(
    listPingItems({ ip: '127.0.0.1', isSimulated: false, startedAtMs: 0, attempts }).slice(0, 4),
  ).toMatchObject([
    { value: '2 of 3' },
    { value: '1 (33 %)', tone: 'warning', detail: 'timeout: No reply' },
    { value: '6 ms', detail: '4 ms, lost, 8 ms' },
    { value: 'Drive' },
  ]);
});
