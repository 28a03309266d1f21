import { readdirSync, readFileSync } from 'node:fs';

import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { resolveInteropPath } from '@ferrule/dev/testing/interopDirectory';

import { decodeForwardOpenReply } from '../cip/connectionManager';
import { decodeReply, getReplyData, type CipReply } from '../cip/message';
import { decodeMultipleServiceReply } from '../cip/multipleService';
import { encodeSymbolicPath } from '../cip/segments';
import {
  decodeConnectedPayload,
  decodeListIdentityPayload,
  decodeUnconnectedPayload,
} from '../encapsulation/commonPacketFormat';
import { Command, FrameAssembler, type Frame } from '../encapsulation/frame';
import { decodeLogixStatus } from '../logix/controllerStatus';
import { decodeElements, findBuiltInType } from '../logix/dataTypes';
import { decodeSymbolPage, SymbolAttribute } from '../logix/definitions/symbolObject';
import { decodeTemplateDefinition } from '../logix/definitions/templateObject';
import {
  decodeTagData,
  encodeReadTag,
  encodeReadTagFragmented,
  STRUCTURE_FIELD_BASE,
} from '../cip/tagServices';
import { decodeIdentityAttributes } from '../objects/identity';

interface ExpectedReply {
  items?: ExpectedReply[];
  identity?: object;
  connection?: { originatorToTargetId?: number };
  tag?: { typeCode: number; structureHandle?: number; values?: unknown[] };
  template?: { memberCount: number };
  symbols?: object[];
  request?: {
    service: number;
    path: { symbol?: string; element?: number }[];
    elementCount?: number;
    byteOffset?: number;
  };
}

interface Capture {
  fileName: string;
  layer: 'encapsulation' | 'cip' | 'replyData';
  requestHex: string | null;
  replyHex: string;
  expected: ExpectedReply;
}

const READ_SERVICES = [0x4c, 0x52];
const captures = readdirSync(resolveInteropPath('protocol/captures'))
  .filter((fileName) => fileName.endsWith('.json') && !fileName.startsWith('pccc-'))
  .map((fileName): Capture => ({
    fileName,
    ...JSON.parse(readFileSync(resolveInteropPath('protocol/captures', fileName), 'utf8')),
  }));

function checkTagData(
  reply: CipReply,
  { typeCode, structureHandle, values }: NonNullable<ExpectedReply['tag']>,
): void {
  const { typeField, view, offset, length } = decodeTagData(reply);
  expect(typeField).toBe(structureHandle === undefined ? typeCode : STRUCTURE_FIELD_BASE + structureHandle);
  const dataType = findBuiltInType(typeField);
  expect(
    dataType?.byteSize && decodeElements(dataType, length / dataType.byteSize, view, offset, offset + length),
  ).toEqual(values);
}

function checkReply(reply: CipReply, expected: ExpectedReply): void {
  const { items, identity, connection, tag, template } = expected;
  const { service, status, extendedStatus } = reply;
  const data = getReplyData(reply);
  expect(expected).toMatchObject({ service, generalStatus: status, extendedStatus, dataHex: toHex(data) });
  if (items)
    decodeMultipleServiceReply(reply, items.length).forEach((item, index) =>
      checkReply(item, items[index] ?? {}),
    );
  if (tag) checkTagData(reply, tag);
  if (connection?.originatorToTargetId)
    expect(decodeForwardOpenReply(reply)).toBe(connection.originatorToTargetId);
  if (identity) {
    const attributes = decodeIdentityAttributes(data);
    const { mode, keySwitch } = decodeLogixStatus(attributes.statusWord);
    expect(identity).toMatchObject({ ...attributes, mode, keyswitch: keySwitch });
  }
  if (template) {
    const definition = decodeTemplateDefinition(data, template.memberCount);
    const members = definition.members.map(({ name, info, typeId, offset }) => ({
      name,
      info,
      typeCode: typeId,
      offset,
    }));
    expect(template).toMatchObject({ name: definition.name, members });
  }
}

function checkFrame({ command, sessionHandle, status, payload }: Frame, expected: ExpectedReply): void {
  expect(expected).toMatchObject({ command, sessionHandle, encapsulationStatus: status });
  if (command === Command.listIdentity)
    expect(expected.identity).toMatchObject(decodeIdentityAttributes(decodeListIdentityPayload(payload)));
  if (command === Command.sendRRData) checkReply(decodeReply(decodeUnconnectedPayload(payload)), expected);
  if (command === Command.sendUnitData) {
    const { sequenceCount, message } = decodeConnectedPayload(payload);
    expect(expected).toMatchObject({ sequenceCount });
    checkReply(decodeReply(message), expected);
  }
}

test.each(captures)('decodes the reply in $fileName', ({ layer, replyHex, expected }) => {
  const bytes = fromHex(replyHex);
  if (layer === 'cip') return checkReply(decodeReply(bytes), expected);
  if (layer === 'replyData') {
    const records = decodeSymbolPage(bytes, [SymbolAttribute.name, SymbolAttribute.type]);
    return expect(expected.symbols).toMatchObject(
      records.map(({ typeId, dimensions, externalAccess, ...fields }) => fields),
    );
  }
  const frames = new FrameAssembler().appendChunk(bytes);
  expect(frames).toHaveLength(1);
  checkFrame(frames[0] as Frame, expected);
});

const symbolicReads = captures.flatMap(({ fileName, requestHex, expected: { request } }) =>
  request?.path[0]?.symbol && READ_SERVICES.includes(request.service)
    ? [{ fileName, requestHex, ...request }]
    : [],
);

test.each(symbolicReads)(
  'encodes the read request in $fileName',
  ({ requestHex, path, elementCount = 0, byteOffset }) => {
    const encodedPath =
      encodeSymbolicPath([
        { name: path[0]?.symbol ?? '', indices: path.flatMap(({ element }) => element ?? []) },
      ]) ?? [];
    const request =
      byteOffset === undefined
        ? encodeReadTag(encodedPath, elementCount)
        : encodeReadTagFragmented(encodedPath, elementCount, byteOffset);
    expect(requestHex).toContain(toHex(Uint8Array.from(request)));
  },
);
