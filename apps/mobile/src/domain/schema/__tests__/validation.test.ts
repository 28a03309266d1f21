import { createHallNetwork } from '@ferrule/dev/testing/createHallNetwork';
import fc from 'fast-check';

import { computeContrast, ensureContrast } from '../colours';
import { createBlock } from '../createItems';
import { extractDeviceFields } from '../deviceCheck';
import { updateLink } from '../edits/updateItems';
import { parseNetworkField } from '../networkFields';
import { NETWORK_FIELDS, type Block } from '../types';
import { listWarnings } from '../warnings';

describe('parseNetworkField', () => {
  test.each([
    ['ip', ' 192,0,2,1 ', '192.0.2.1'],
    ['ip', '', ''],
    ['ip', '192.0.2.256', undefined],
    ['subnet', '24', undefined],
    ['gateway', '192.0.2', undefined],
    ['mac', '00-00-5e-00-53-af', '00:00:5E:00:53:AF'],
    ['mac', '0000.5e00.53af', '00:00:5E:00:53:AF'],
    ['mac', '00:00:5E:00:53', undefined],
    ['mac', '00:00:5E:00:53:AG', undefined],
  ] as const)('%s "%s" gives %s', (field, text, expected) => {
    expect(parseNetworkField(field, text).value).toBe(expected);
  });

  test('any text gives an error or a value that parses to itself', () => {
    fc.assert(
      fc.property(fc.constantFrom(...NETWORK_FIELDS), fc.oneof(fc.string(), fc.ipV4()), (field, text) => {
        const { value, error } = parseNetworkField(field, text);
        if (value === undefined) expect(error).toMatch(/^Enter/);
        else expect(parseNetworkField(field, value)).toEqual({ value });
      }),
    );
  });
});

describe('listWarnings', () => {
  const listMessages = (...blockFields: Partial<Block>[]) => {
    const blocks = blockFields.map((fields, index) =>
      createBlock({ id: `b${index}`, name: `B${index}`, ...fields }),
    );
    return listWarnings({ blocks, links: [] }).map(({ message }) => message);
  };

  test('reports a duplicate IP or MAC, and ignores empty fields', () => {
    const [ip, mac] = ['192.0.2.1', '00:00:5E:00:53:01'];
    expect(listMessages({ ip }, { ip, mac }, { mac }, {}, {})).toEqual([
      `Duplicate IP ${ip}: B0, B1`,
      `Duplicate MAC ${mac}: B1, B2`,
    ]);
  });

  test.each([
    ['255.255.255.0', '192.0.2.254', []],
    ['255.255.255.0', '0.0.0.0', []],
    ['', '198.51.100.1', []],
    [
      '255.255.255.128',
      '192.0.2.254',
      ['B0: gateway 192.0.2.254 is outside the subnet of 192.0.2.1 / 255.255.255.128'],
    ],
    ['255.0.255.0', '', ['B0: 255.0.255.0 is not a valid subnet mask']],
  ])('subnet "%s" with gateway "%s" gives %j', (subnet, gateway, expected) => {
    expect(listMessages({ ip: '192.0.2.1', subnet, gateway })).toEqual(expected);
  });

  test('reports a port that is used twice', () => {
    expect(listWarnings(updateLink(createHallNetwork(), 'drop', { fromPort: 1 })!.schema)).toEqual([
      { message: 'Switch 1 port 1 is used twice', itemIds: ['switch', 'uplink', 'drop'] },
    ]);
  });
});

test('extractDeviceFields omits what a device leaves unset', () => {
  const block = createBlock({ id: 'a', name: 'A', hostname: 'typed' });
  const ports = [
    { portNumber: 1, errorCounters: {} },
    { portNumber: 2, mac: '00:00:5E:00:53:01', errorCounters: {} },
  ];
  expect(
    extractDeviceFields(block, { hostname: '', subnet: '255.255.0.0', gateway: '0.0.0.0', ports }),
  ).toEqual({
    subnet: '255.255.0.0',
    mac: '00:00:5E:00:53:01',
  });
});

test('ensureContrast makes any stored colour readable on dark, light and paper', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  fc.assert(
    fc.property(
      fc.nat(0xffffff),
      fc.constantFrom('#000000', '#1B1D21', '#DDE7F0', '#FFFFFF'),
      (rgb, background) => {
        const colour = ensureContrast(`#${rgb.toString(16).padStart(6, '0')}`, background, 4.5);
        expect(computeContrast(colour, background)).toBeGreaterThanOrEqual(4.5);
      },
    ),
  );
});
