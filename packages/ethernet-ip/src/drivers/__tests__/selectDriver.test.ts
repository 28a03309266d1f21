import { selectDriver } from '../selectDriver';

it.each([
  [1, 0x0e, '1756-L83E/B', 'connectLogix'],
  [1, 0x0e, '1769-L24ER-QB1B/A LOGIX5324ER', 'connectLogix'],
  [1, 0x0c, '1756-ENBT/A', 'connectRockwellAdapter'],
  [1, 0x0e, '2080-LC50-24QWB', 'connectMicro800'],
  [1, 0x0e, '1747-L553', 'connectPccc'],
  [1, 0x0c, '1763-L16BWA B/12.00', 'connectPccc'],
  [1, 0x0c, '1747-AENTR', 'connectGenericDevice'],
  [1, 0x0e, 'PLC-5/30 C/K - 1785-ENET 2.17', 'connectGenericDevice'],
  [47, 0x0c, 'NJ501-1300', 'connectOmron'],
  [47, 0x0e, 'NX1P2', 'connectOmron'],
  [47, 0x0c, 'NX-EIC202', 'connectGenericDevice'],
  [40, 0x0e, 'NX102', 'connectGenericDevice'],
])(
  'selects the driver for vendor %d, device type %d and name %s',
  (vendorId, deviceType, productName, expectedName) => {
    const otherAttributes = {
      productCode: 1,
      majorRevision: 1,
      minorRevision: 1,
      statusWord: 0,
      serialNumber: 1,
    };
    expect(selectDriver({ vendorId, deviceType, productName, ...otherAttributes }).name).toBe(expectedName);
  },
);
