import type { IoKind } from '../../domain/io/types';

const MODULE_ADDRESS_PATTERN = /^[a-z_]\w*(?::\d+)?:S?([IO])\d?\.(.+)$/i;
const DIGITAL_MEMBER_PATTERN = /^(\d+|(Slot\[\d+\]\.)?Data(\[\d+\])?\.\d+|Pt\d+(\.?Data)?)$/i;
const ANALOG_MEMBER_PATTERN = /^Ch\d+(\.?Data)?$/i;
const CHANNEL_STRUCTURE_PATTERN = /\.(Pt|Ch)\d+$/i;

/** Returns the kind of a Logix module channel such as `Local:1:I.Data.3`; undefined for any other member. */
export function getModuleChannelKind(address: string): IoKind | undefined {
  const match = MODULE_ADDRESS_PATTERN.exec(address);
  if (!match) return undefined;
  const isInput = match[1]?.toUpperCase() === 'I';
  const member = match[2] ?? '';
  if (DIGITAL_MEMBER_PATTERN.test(member)) return isInput ? 'DI' : 'DO';
  if (ANALOG_MEMBER_PATTERN.test(member)) return isInput ? 'AI' : 'AO';
  return undefined;
}

/** `Pt03` and `Ch03` are structures; their value is the member `Data`. */
export function appendDataMember(path: string): string {
  return CHANNEL_STRUCTURE_PATTERN.test(path) ? `${path}.Data` : path;
}
