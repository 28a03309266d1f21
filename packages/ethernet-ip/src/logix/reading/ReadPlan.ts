import { REPLY_HEADER_SIZE } from '../../cip/message';
import { EMPTY_PACKET_REPLY_SIZE, OFFSET_FIELD_SIZE } from '../../cip/multipleService';
import { encodeObjectPath } from '../../cip/segments';
import { createMissingError, type EthernetIpError } from '../../errors';
import type { Packet } from '../../transport/Batcher';
import type { BatchItem } from '../../transport/packRequests';
import type { DataType } from '../dataTypes';
import { createLengthCheck, type DefinitionCheck } from '../definitions/DefinitionCheck';
import { SYMBOL_CLASS } from '../definitions/symbolObject';
import { CONTROLLER_SCOPE } from '../definitions/SymbolTable';
import type { ProgramCache } from '../ProgramCache';
import {
  encodeReadTag,
  MAX_ELEMENT_COUNT,
  MAX_TYPE_FIELD_SIZE,
  STRUCTURE_FIELD_BASE,
} from '../../cip/tagServices';
import { groupBy } from './groupBy';
import { getElementIndex, mergeMembers, READ_OVERHEAD, type Selection } from './mergeMembers';
import { getElementPath, type Variable } from './VariableTable';

const INVALID_PATH_ERROR = createMissingError('Not a valid tag path');

const ASSUMED_ELEMENT_SIZE = 4;
const ASSUMED_VARIABLE_SIZE = 84;

/** One Read Tag request. */
export interface ReadOperation extends BatchItem {
  /** The index in the plan's operations. */
  id: number;
  variable: Variable;
  /** The variable's type when the plan was made. */
  plannedType: DataType | undefined;
  path: readonly number[];
  isByInstance: boolean;
  startIndex: number;
  elementCount: number;
  /** Empty for a probe. */
  selections: readonly Selection[];
  /**
   * A read that reveals what this one cannot. A name without subscript is also read with two elements, because the
   * first element of an array looks like a scalar. An array of unknown type is also read at index 0, because a
   * valid index of a BOOL array can be out of range until it is converted.
   */
  probe: ReadOperation | undefined;
  /** A read of the last element of a range, which could otherwise run on into the next row or member unnoticed. */
  boundsProbe?: ReadOperation;
}

function estimateElementSize(dataType: DataType | undefined): number {
  return dataType ? (dataType.byteSize ?? ASSUMED_VARIABLE_SIZE) : ASSUMED_ELEMENT_SIZE;
}

function findArrayWithoutIndex(variable: Variable | undefined): Variable | undefined {
  return !variable || variable.elementCount ? variable : findArrayWithoutIndex(variable.parent);
}

/** The encoded packets that read a set of paths, given what one revision of a ProgramCache knows. */
export class ReadPlan {
  readonly operations: ReadOperation[] = [];
  readonly packets: Packet<ReadOperation>[];
  readonly checks = new Set<DefinitionCheck>();
  /** The errors of the paths that cannot be read, by result index. */
  readonly pathErrors = new Map<number, EthernetIpError>();
  /** Probes of the structures that enclose a member. A controller may serve `Motor.Speed` from `Motor[0]`. */
  readonly enclosureProbes = new Map<Variable, ReadOperation>();
  /** Counts the probes that become unnecessary once they are answered. */
  probeCount = 0;
  /** The scopes whose scalar checks would probably make the plan cheaper, but are not loaded. */
  readonly scopesWithoutChecks = new Set<string>();
  private readonly revision: number;
  private readonly maxRangeSize: number;
  /** The operations that are not the successor of another. */
  private readonly batchItems: ReadOperation[] = [];
  private readonly checkedScalars = new Set<Variable>();

  /** Plans the reads of `paths[resultIndex]` for each of `resultIndices`. */
  constructor(
    private readonly program: ProgramCache,
    paths: readonly string[],
    resultIndices: Iterable<number>,
    trailer: BatchItem | undefined,
  ) {
    const { batcher } = program;
    const { maxMessageSize } = batcher.transport;
    const selectionsByVariable = groupBy(
      mergeMembers(this.selectTargets(paths, resultIndices)),
      ({ variable }) => variable,
    );
    const replyOverhead =
      EMPTY_PACKET_REPLY_SIZE + OFFSET_FIELD_SIZE * 2 + REPLY_HEADER_SIZE + MAX_TYPE_FIELD_SIZE;
    this.revision = program.revision;
    this.maxRangeSize = maxMessageSize - replyOverhead - (trailer?.replySize ?? 0);
    if (!program.hasChangeDetection) this.selectScalarChecks([...selectionsByVariable.keys()]);
    selectionsByVariable.forEach((selections, variable) => {
      variable.checks?.forEach((check) => this.checks.add(check));
      if (variable.parent) this.planEnclosureProbes(variable.parent);
      if (variable.indexCount === 0) this.planWholeVariable(variable, selections);
      else this.planElements(variable, selections);
    });
    this.packets = batcher.createPackets(this.batchItems, trailer);
  }

  isCurrent(program: ProgramCache): boolean {
    return program === this.program && program.revision === this.revision;
  }

  private selectTargets(paths: readonly string[], resultIndices: Iterable<number>): Selection[] {
    const { program } = this;
    const usesDeclarations = program.hasChangeDetection && !program.symbols.isEmpty;
    const selections: Selection[] = [];
    for (const resultIndex of resultIndices) {
      const target = program.variables.getTarget(paths[resultIndex] as string);
      if (!target) {
        this.pathErrors.set(resultIndex, INVALID_PATH_ERROR);
        continue;
      }
      if (usesDeclarations) this.applyLoadedDeclarations(target.variable);
      const array = findArrayWithoutIndex(target.variable.parent);
      if (array) {
        const message = `${array.name} is an array; add an index`;
        this.pathErrors.set(resultIndex, createMissingError(message));
        array.checks?.forEach((check) => this.checks.add(check));
        continue;
      }
      selections.push({
        resultIndex,
        target,
        variable: target.variable,
        index: target.index,
        member: undefined,
      });
    }
    return selections;
  }

  private applyLoadedDeclarations(variable: Variable): void {
    if (variable.parent) this.applyLoadedDeclarations(variable.parent);
    const declaration = !variable.declaration && this.program.findDeclaration(variable);
    if (declaration) this.program.applyDeclaration(variable, declaration);
  }

  /** Replaces the probes of scalars by shared checks wherever those take fewer round trips. */
  private selectScalarChecks(variables: readonly Variable[]): void {
    const { batcher, scalarChecks } = this.program;
    const scalars = variables.filter((variable) => !variable.parent && this.isUncheckedScalar(variable));
    groupBy(scalars, ({ scope, name }) => scalarChecks.findChecks(scope, name)).forEach(
      (group, sharedChecks) => {
        const checks = [sharedChecks ?? []].flat();
        const checkCost = batcher.estimatePacketCount(
          checks.map(({ request, replySize }) => Math.max(request.length, replySize)),
        );
        const probeCost = batcher.estimatePacketCount(group.map(({ path }) => READ_OVERHEAD + path.length));
        // Checks wait for all reads, so they cost at least one round trip on every connection.
        if (probeCost <= Math.max(checkCost, batcher.transport.connectionCount)) return;
        for (const check of checks) this.checks.add(check);
        for (const scalar of group) {
          if (sharedChecks) this.checkedScalars.add(scalar);
          else this.scopesWithoutChecks.add(scalar.scope);
        }
      },
    );
  }

  /** True for a scalar that a download could turn into an array unnoticed, which would then return element 0. */
  private isUncheckedScalar(variable: Variable): boolean {
    if (this.program.hasChangeDetection || variable.checks) return false;
    return variable.elementCount === 0 && !this.checkedScalars.has(variable);
  }

  private planEnclosureProbes(structure: Variable): void {
    if (structure.parent) this.planEnclosureProbes(structure.parent);
    if (structure.indexCount > 0 || this.enclosureProbes.has(structure)) return;
    if (structure.elementCount === undefined)
      this.enclosureProbes.set(structure, this.addOperation(structure, 0, 2, []));
    else if (this.isUncheckedScalar(structure)) {
      // The members can be in several packets, and only a check follows them all.
      this.checks.add(createLengthCheck(structure.path, 1));
      this.checkedScalars.add(structure);
    }
  }

  private planWholeVariable(variable: Variable, selections: readonly Selection[]): void {
    const { elementCount } = variable;
    // An array that no request can cover is read at its first element, which shows that it still exists.
    const operation = this.addOperation(
      variable,
      0,
      elementCount && elementCount <= MAX_ELEMENT_COUNT ? elementCount : 1,
      selections,
    );
    // A probe that came first would miss a download between the two requests.
    if (elementCount === undefined || this.isUncheckedScalar(variable))
      operation.probe = operation.successor = this.createOperation(variable, 0, 2, []);
  }

  /** Merges elements into ranges wherever reading the gap between them costs less than another request. */
  private planElements(variable: Variable, selections: readonly Selection[]): void {
    const { dataType } = variable;
    const probe = dataType ? undefined : this.addOperation(variable, 0, 1, []);
    const canMerge = ({ target }: Selection) =>
      !target.isIsolated && (!dataType || dataType.byteSize !== undefined);
    const getIndex = ({ index }: Selection) => getElementIndex(dataType, index);
    groupBy(
      selections.filter((selection) => !canMerge(selection)),
      getIndex,
    ).forEach((group, elementIndex) => this.addOperation(variable, elementIndex, 1, group, probe));

    const elementSize = estimateElementSize(dataType);
    const maxStep = 1 + (READ_OVERHEAD + variable.path.length) / elementSize;
    const maxElementCount = Math.max(1, Math.floor(this.maxRangeSize / elementSize));
    const ranges: { start: number; end: number; selections: Selection[] }[] = [];
    let range: (typeof ranges)[number] | undefined;
    for (const selection of selections.filter(canMerge).sort((left, right) => left.index - right.index)) {
      const index = getIndex(selection);
      if (!range || index - range.end > maxStep || index - range.start >= maxElementCount)
        ranges.push((range = { start: index, end: index, selections: [] }));
      range.end = index;
      range.selections.push(selection);
    }
    const canOverrun = variable.indexCount > 1 || variable.parent !== undefined;
    for (const { start, end, selections: group } of ranges) {
      const operation = this.addOperation(variable, start, end - start + 1, group, probe);
      if (canOverrun && end > start && end >= (variable.declaration?.dimensions.at(-1) ?? 0))
        operation.boundsProbe = this.addOperation(variable, end, 1, []);
    }
  }

  /** Replaces the tag's name, which is the first segment, by its symbol instance. */
  private findInstancePath({ declaration, scope, isInstanceRefused, path }: Variable): number[] | undefined {
    if (!declaration || !this.program.supportsInstanceAddressing || isInstanceRefused) return undefined;
    const { instanceId } = declaration.symbol.record;
    if (scope !== CONTROLLER_SCOPE || instanceId > 0xffff) return undefined;
    const nameSize = path[1] ?? 0;
    return encodeObjectPath(SYMBOL_CLASS, instanceId).concat(path.slice(2 + nameSize + (nameSize % 2)));
  }

  private addOperation(...parameters: Parameters<ReadPlan['createOperation']>): ReadOperation {
    const operation = this.createOperation(...parameters);
    this.batchItems.push(operation);
    return operation;
  }

  private createOperation(
    variable: Variable,
    startIndex: number,
    elementCount: number,
    selections: readonly Selection[],
    probe?: ReadOperation,
  ): ReadOperation {
    const { dataType } = variable;
    const instancePath = this.findInstancePath(variable);
    const path = getElementPath(variable, startIndex, instancePath);
    const typeFieldSize = dataType && dataType.typeField >= STRUCTURE_FIELD_BASE ? MAX_TYPE_FIELD_SIZE : 2;
    // The probe of a scalar is expected to fail, with one word of extended status in place of the type field.
    const dataSize =
      selections.length === 0 && elementCount > 1 ? 0 : elementCount * estimateElementSize(dataType);
    const operation: ReadOperation = {
      id: this.operations.length,
      request: encodeReadTag(path, elementCount),
      replySize: REPLY_HEADER_SIZE + typeFieldSize + dataSize + (dataSize % 2),
      variable,
      plannedType: dataType,
      path,
      isByInstance: instancePath !== undefined,
      startIndex,
      elementCount,
      selections,
      probe,
      successor: undefined,
    };
    this.operations.push(operation);
    if (selections.length === 0 && startIndex === 0 && variable.elementCount === undefined)
      this.probeCount += 1;
    return operation;
  }
}
