import { hasUsableData } from '../../cip/status';
import type { Transport } from '../../transport/Transport';
import { encodeSymbolicPath } from '../../cip/segments';
import {
  BOOL_ARRAY_WORD,
  defineRawType,
  defineStringStructure,
  findBuiltInType,
  TypeCode,
  type DataType,
} from '../dataTypes';
import { createLengthCheck } from '../definitions/DefinitionCheck';
import type { ProgramCache } from '../ProgramCache';
import {
  decodeTagData,
  encodeReadTag,
  encodeReadTagFragmented,
  MAX_ELEMENT_COUNT,
  STRUCTURE_FIELD_BASE,
  type TagData,
} from '../../cip/tagServices';
import { getElementPath, type Variable } from './VariableTable';

const LENGTH_MEMBER_SIZE = 4;

async function sendRead(transport: Transport, request: number[]): Promise<TagData | undefined> {
  const reply = await transport.send(request, 'query');
  return hasUsableData(reply) ? decodeTagData(reply) : undefined;
}

/** Finds the largest element count that a read accepts. Returns more than MAX_ELEMENT_COUNT if it accepts any. */
async function measureLength(transport: Transport, path: readonly number[]): Promise<number> {
  let acceptedCount = 1;
  let refusedCount = MAX_ELEMENT_COUNT + 1;
  while (refusedCount - acceptedCount > 1) {
    const count = Math.min(acceptedCount ** 2 + 1, (acceptedCount + refusedCount) >> 1);
    if (await sendRead(transport, encodeReadTag(path, count))) acceptedCount = count;
    else refusedCount = count;
  }
  return acceptedCount === MAX_ELEMENT_COUNT ? refusedCount : acceptedCount;
}

/** Recognizes a custom string by its members LEN and DATA, and by a size that leaves no room for others. */
async function probeStringType(
  transport: Transport,
  path: readonly number[],
  typeField: number,
): Promise<DataType | undefined> {
  const getMemberPath = (name: string) => path.concat(encodeSymbolicPath([{ name, indices: [] }]) ?? []);
  const readMemberType = async (name: string) =>
    (await sendRead(transport, encodeReadTag(getMemberPath(name), 1)))?.typeField;
  if ((await readMemberType('LEN')) !== TypeCode.dint || (await readMemberType('DATA')) !== TypeCode.sint)
    return undefined;
  const capacity = await measureLength(transport, getMemberPath('DATA'));
  const byteSize = LENGTH_MEMBER_SIZE + Math.ceil(capacity / 4) * 4;
  const tail = await sendRead(transport, encodeReadTagFragmented(path, 1, byteSize - 4));
  if (tail?.length !== 4 || tail.isPartial) return undefined;
  return defineStringStructure(
    { name: `STRING${capacity}`, handle: typeField - STRUCTURE_FIELD_BASE, byteSize },
    { lengthOffset: 0, dataOffset: LENGTH_MEMBER_SIZE, capacity },
  );
}

/** On a Micro800, an unlisted array of 32-bit words is a real DWORD array if it is a member or does not start at 0. */
async function isUnlistedBoolArray({ profile, batcher }: ProgramCache, variable: Variable): Promise<boolean> {
  if (profile.family === 'logix') return true;
  const firstElementPath = getElementPath({ ...variable, indexCount: 1 }, 0);
  return (
    !variable.parent && (await sendRead(batcher.transport, encodeReadTag(firstElementPath, 1))) !== undefined
  );
}

async function probeDataType(
  program: ProgramCache,
  variable: Variable,
  path: readonly number[],
  typeField: number,
): Promise<DataType> {
  if (typeField === TypeCode.dword && (await isUnlistedBoolArray(program, variable))) return BOOL_ARRAY_WORD;
  return (
    findBuiltInType(typeField) ??
    (await probeStringType(program.batcher.transport, path, typeField)) ??
    defineRawType(typeField)
  );
}

/**
 * Determines the type and the length of a variable whose reply does not describe itself. It uses the declaration,
 * or further reads if the variable is not listed. `elementIndex` is that of a read that returned `typeField`.
 */
export async function resolveVariable(
  program: ProgramCache,
  variable: Variable,
  elementIndex: number,
  typeField: number,
): Promise<void> {
  const declaration = await program.loadDeclaration(variable);
  if (declaration?.dataType.typeField === typeField) return program.applyDeclaration(variable, declaration);

  const path = getElementPath(variable, elementIndex);
  const dataType = await probeDataType(program, variable, path, typeField);
  // A declaration that contradicts the reply is probably obsolete, which its checks reveal.
  const checks = declaration ? program.listChecks(declaration) : [];
  if (dataType === BOOL_ARRAY_WORD && program.profile.family === 'micro800')
    checks.push(...program.symbols.listPageChecks(variable.scope));
  if (variable.indexCount === 0) {
    const length = await measureLength(program.batcher.transport, path);
    variable.elementCount = length === 1 && dataType !== BOOL_ARRAY_WORD ? 0 : length;
    if (!program.hasChangeDetection && length < MAX_ELEMENT_COUNT)
      checks.push(createLengthCheck(path, length));
  }
  variable.dataType = dataType;
  variable.checks = checks;
}

/** Makes a declared member be read from its whole tag, for a device that refuses member paths. */
export async function redirectToWholeTag(program: ProgramCache, member: Variable): Promise<void> {
  member.requiresWholeTag = (await program.loadDeclaration(member)) !== undefined;
  if (!member.requiresWholeTag) return;
  for (let variable: Variable | undefined = member; variable; variable = variable.parent) {
    const declaration = program.findDeclaration(variable);
    if (declaration) program.applyDeclaration(variable, declaration);
  }
}
