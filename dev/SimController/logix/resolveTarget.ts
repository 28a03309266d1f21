import type { TagValue } from '@ferrule/mobile/src/domain/tags/types';

import type { ValueCodec } from '../server/atomicTypes';
import type { RequestPath, SymbolSegment } from '../server/requestPath';
import { GeneralStatus, StatusError } from '../server/status';
import { getMajorRevision, type LogixOptions } from './options';
import type { SymbolTable } from './SymbolTable';
import {
  countElements,
  createStructureCodec,
  getElement,
  setElement,
  type StructureValue,
  type TypeLayout,
  type Variable,
} from './valueCodecs';

const MIN_INSTANCE_ADDRESSING_REVISION = 21;

function createNotFoundError(): StatusError {
  return new StatusError(GeneralStatus.pathSegmentError, 0);
}

function computeFlatIndex({ dimensions }: Variable, indices: readonly number[]): number {
  if (indices.length > 0 && indices.length !== dimensions.length) throw createNotFoundError();
  return indices.reduce((flatIndex, index, axis) => {
    const length = dimensions[axis] ?? 0;
    if (index >= length) throw new StatusError(GeneralStatus.pathDestinationUnknown);
    return flatIndex * length + index;
  }, 0);
}

/** The elements of `container[key]` from the addressed one to the end of its array. A scalar has one element. */
export class Target {
  readonly layout: TypeLayout;
  readonly elementCount: number;
  isReadOnly: boolean;
  onChange?: () => void;
  private readonly startIndex: number;

  constructor(
    private readonly variable: Variable,
    indices: readonly number[],
    private readonly container: StructureValue,
    private readonly key: string | number,
  ) {
    this.startIndex = computeFlatIndex(variable, indices);
    this.layout = variable.layout;
    this.elementCount = countElements(variable) - this.startIndex;
    this.isReadOnly = variable.isReadOnly ?? false;
  }

  getValue(index: number): TagValue {
    const { variable, container, key } = this;
    if (variable.dimensions.length === 0) return container[key] as TagValue;
    return getElement(variable, container[key] as TagValue[], this.startIndex + index);
  }

  setValue(index: number, value: TagValue): void {
    const { variable, container, key } = this;
    if (variable.dimensions.length === 0) container[key] = value;
    else setElement(variable, container[key] as TagValue[], this.startIndex + index, value);
    this.onChange?.();
  }
}

function convertValue(value: TagValue, sourceCodec: ValueCodec, targetCodec: ValueCodec): TagValue {
  if (sourceCodec === targetCodec) return value;
  const buffer = Buffer.alloc(sourceCodec.byteSize);
  sourceCodec.encodeValue(value, buffer, 0);
  return targetCodec.decodeValue(buffer, 0);
}

function selectMember(parent: Target, { name, indices }: SymbolSegment, options: LogixOptions): Target {
  const { layout } = parent;
  const { template } = layout;
  const member = template?.members.find((candidate) => candidate.name.toLowerCase() === name.toLowerCase());
  if (!template || !member || member.isHost) throw createNotFoundError();
  if (options.deniedNames.includes(`${template.name}.${member.name}`))
    throw new StatusError(GeneralStatus.privilegeViolation);
  // TagMemory holds a string as text, so LEN and DATA are converted on each access.
  const structureCodec = layout.maxTextLength === undefined ? layout : createStructureCodec(template);
  const structure = convertValue(parent.getValue(0), layout, structureCodec) as StructureValue;
  const target = new Target(member, indices, structure, member.name);
  target.onChange = () => parent.setValue(0, convertValue(structure, structureCodec, layout));
  target.isReadOnly ||= parent.isReadOnly;
  return target;
}

function hasDeniedMember({ template }: TypeLayout, deniedNames: readonly string[]): boolean {
  if (!template || deniedNames.length === 0) return false;
  return template.members.some(
    ({ name, layout }) =>
      deniedNames.includes(`${template.name}.${name}`) || hasDeniedMember(layout, deniedNames),
  );
}

function supportsInstanceAddressing(options: LogixOptions): boolean {
  return (
    options.supportsInstanceAddressing &&
    options.profile === 'logix' &&
    getMajorRevision(options) >= MIN_INSTANCE_ADDRESSING_REVISION
  );
}

/** Resolves the path of a tag service, or throws the StatusError that a controller returns. */
export function resolveTarget(
  { symbols, instanceId }: RequestPath,
  table: SymbolTable,
  options: LogixOptions,
): Target {
  if (instanceId !== undefined && !supportsInstanceAddressing(options))
    throw new StatusError(GeneralStatus.pathDestinationUnknown);
  const firstName = symbols[0]?.name ?? '';
  const scopeName = /^program:/i.test(firstName) ? firstName : '';
  const [base, ...members] = scopeName ? symbols.slice(1) : symbols;
  const tag =
    base && table.findScope(scopeName)?.symbolsByKey.get(instanceId ?? base.name.toLowerCase())?.tag;
  if (!tag || options.isDownloading) throw createNotFoundError();
  if (options.deniedNames.includes(tag.variable.name))
    throw new StatusError(GeneralStatus.privilegeViolation);

  const { container, key } = tag.reference;
  let target = new Target(tag.variable, base.indices, container, key);
  for (const member of members) target = selectMember(target, member, options);
  if (hasDeniedMember(target.layout, options.deniedNames))
    throw new StatusError(GeneralStatus.privilegeViolation);
  if (options.profile === 'micro800' && target.layout.template)
    throw new StatusError(GeneralStatus.serviceNotSupported);
  return target;
}
