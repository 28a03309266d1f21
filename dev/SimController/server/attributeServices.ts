import { decodeUint16List, EMPTY_BUFFER, encodeUint16 } from './bytes';
import type { CipReply, CipRequest } from './messages';
import { GeneralStatus } from './status';

/** The encoded attributes of one object instance, by attribute ID. */
export type Attributes = Record<number, Buffer | undefined>;

export const AttributeService = { getAll: 0x01, getList: 0x03, getSingle: 0x0e } as const;

function getAttributeList(attributeIds: number[], attributes: Attributes): CipReply {
  const records = attributeIds.flatMap((id) => {
    const value = attributes[id];
    return value ? [encodeUint16(id, 0), value] : [encodeUint16(id, GeneralStatus.attributeNotSupported)];
  });
  return {
    status: attributeIds.every((id) => attributes[id])
      ? GeneralStatus.success
      : GeneralStatus.attributeListError,
    data: Buffer.concat([encodeUint16(attributeIds.length), ...records]),
  };
}

/** `attributes` is undefined if the addressed instance does not exist. */
export function executeAttributeService(
  { service, path, data }: CipRequest,
  attributes: Attributes | undefined,
): CipReply {
  if (!attributes) return { status: GeneralStatus.pathDestinationUnknown };
  switch (service) {
    case AttributeService.getAll:
      return { data: Buffer.concat(Object.values(attributes).map((value) => value ?? EMPTY_BUFFER)) };
    case AttributeService.getList:
      return getAttributeList(decodeUint16List(data), attributes);
    case AttributeService.getSingle: {
      const value = attributes[path.attributeId ?? 0];
      return value ? { data: value } : { status: GeneralStatus.attributeNotSupported };
    }
    default:
      return { status: GeneralStatus.serviceNotSupported };
  }
}
