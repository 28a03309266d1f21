import { connectLogix, connectMicro800, connectRockwellAdapter } from '../logix/connectLogix';
import { DeviceType, ROCKWELL_VENDOR_ID, type IdentityAttributes } from '../objects/identity';
import { connectOmron } from '../omron/connectOmron';
import { connectPccc } from '../pccc/connectPccc';
import type { ConnectDriver } from './Driver';
import { connectGenericDevice } from './genericDriver';

const OMRON_VENDOR_ID = 47;

/** These families report either device type, so only their catalogue numbers identify them. */
const DRIVERS_BY_NAME: [vendorId: number, namePattern: RegExp, connectDriver: ConnectDriver][] = [
  // NX-EIC202, with a hyphen, is an I/O coupler.
  [OMRON_VENDOR_ID, /^N[JX]\d/, connectOmron],
  [ROCKWELL_VENDOR_ID, /^2080-/, connectMicro800],
  [ROCKWELL_VENDOR_ID, /^(1747-L|176[1-6]-)/, connectPccc],
  // A PLC-5 has data files too, but another command set.
  [ROCKWELL_VENDOR_ID, /^(1747-|1785-|PLC-5)/, connectGenericDevice],
];

/** Selects the driver for the device that answered ListIdentity. */
export function selectDriver({ vendorId, deviceType, productName }: IdentityAttributes): ConnectDriver {
  const [, , connectDriver] =
    DRIVERS_BY_NAME.find(([id, namePattern]) => id === vendorId && namePattern.test(productName)) ?? [];
  if (connectDriver) return connectDriver;
  if (vendorId !== ROCKWELL_VENDOR_ID) return connectGenericDevice;
  if (deviceType === DeviceType.programmableController) return connectLogix;
  return deviceType === DeviceType.communicationsAdapter ? connectRockwellAdapter : connectGenericDevice;
}
