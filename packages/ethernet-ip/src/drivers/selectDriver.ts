import { DeviceType, ROCKWELL_VENDOR_ID, type IdentityAttributes } from '../objects/identity';
import type { ConnectDriver } from './Driver';
import { connectGenericDevice } from './genericDriver';
import { connectLogix, connectMicro800, connectRockwellAdapter } from '../logix/connectLogix';

const MICRO800_NAME_PATTERN = /^2080-/;
/** These controllers have data files instead of tags. */
const DATA_FILE_NAME_PATTERN = /^(1747|176[1-6]|1785)-|^PLC-5/;

/** Selects the driver for the device that answered ListIdentity. */
export function selectDriver({ vendorId, deviceType, productName }: IdentityAttributes): ConnectDriver {
  if (vendorId !== ROCKWELL_VENDOR_ID || DATA_FILE_NAME_PATTERN.test(productName))
    return connectGenericDevice;
  if (MICRO800_NAME_PATTERN.test(productName)) return connectMicro800;
  if (deviceType === DeviceType.programmableController) return connectLogix;
  return deviceType === DeviceType.communicationsAdapter ? connectRockwellAdapter : connectGenericDevice;
}
