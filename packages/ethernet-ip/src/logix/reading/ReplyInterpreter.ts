import { RESOURCE_SHORTAGE_CODES } from '../../cip/status';
import type { ReadResult } from '../../drivers/Driver';
import { createMalformedReplyError, EthernetIpError, toRequestError } from '../../errors';
import { BOOL_ARRAY_WORD, findBuiltInType, TypeCode, type DataType } from '../dataTypes';
import type { ProgramCache } from '../ProgramCache';
import { MAX_ELEMENT_COUNT, type TagData } from '../../cip/tagServices';
import type { ReadOutcome } from './executePlan';
import { extractValue } from './extractValue';
import { getElementIndex, type Selection } from './mergeMembers';
import type { ReadOperation, ReadPlan } from './ReadPlan';
import { redirectToWholeTag, resolveVariable } from './resolveVariable';
import type { Target, Variable } from './VariableTable';

/** A target that has been in this many failed merges stays apart. */
const MAX_ISOLATION_COUNT = 2;
const ACCESS_DENIED = '0x0F';
/** The status of a device that cannot resolve a path, whether its tag is missing or its form is unsupported. */
const UNRESOLVED_PATH = '0x03';
/** A malformed reply or a shortage of resources says nothing about the variable. */
const INCONCLUSIVE_STATUS_CODES = [undefined, ...RESOURCE_SHORTAGE_CODES];

/** What remains to be done for an operation that yielded no values. */
export type FollowUp =
  | { action: 'retry' }
  | { action: 'fail' | 'readComponents'; error: EthernetIpError }
  | { action: 'lookUp'; variable: Variable; lookUp(): Promise<void> };

const RETRY: FollowUp = { action: 'retry' };

/** Turns the outcomes of one executed plan into values, and records what they reveal about each variable. */
export class ReplyInterpreter {
  /** True if a reply contradicts an earlier one, which implies a download. */
  hasContradiction = false;

  constructor(
    private readonly program: ProgramCache,
    private readonly plan: ReadPlan,
    private readonly outcomes: readonly ReadOutcome[],
    private readonly results: ReadResult[],
  ) {}

  /** Returns undefined once the operation's values are in `results`. */
  interpretOperation(operation: ReadOperation): FollowUp | undefined {
    const { variable, probe, boundsProbe } = operation;
    const outcome = this.getOutcome(operation);
    const isIndexed = variable.indexCount > 0;
    if (!('view' in outcome))
      return (
        this.checkType(isIndexed && probe ? probe : operation) ?? this.interpretError(operation, outcome)
      );
    return (
      this.checkType(operation) ??
      (boundsProbe && this.getOutcome(boundsProbe) instanceof EthernetIpError
        ? this.isolateTargets(operation)
        : undefined) ??
      (variable.parent && this.checkEnclosure(variable.parent)) ??
      (isIndexed ? undefined : this.checkElementCount(operation, outcome)) ??
      this.storeValues(operation, variable.dataType as DataType, outcome)
    );
  }

  private getOutcome({ id }: ReadOperation): ReadOutcome {
    return this.outcomes[id] as ReadOutcome;
  }

  private createLookup(variable: Variable, elementIndex: number, { typeField }: TagData): FollowUp {
    return {
      action: 'lookUp',
      variable,
      lookUp: () => resolveVariable(this.program, variable, elementIndex, typeField),
    };
  }

  /** Checks that the type in the reply is known, and that the request's index was right for it. */
  private checkType({ id, variable, plannedType, startIndex }: ReadOperation): FollowUp | undefined {
    const outcome = this.outcomes[id] as ReadOutcome;
    if ('view' in outcome) {
      if (variable.dataType?.typeField !== outcome.typeField) this.replaceType(variable, outcome.typeField);
      variable.isTypeConfirmed = variable.dataType !== undefined;
      if (!variable.isTypeConfirmed) return this.createLookup(variable, startIndex, outcome);
    }
    const hasWrongIndex =
      variable.indexCount > 0 &&
      (variable.dataType === BOOL_ARRAY_WORD) !== (plannedType === BOOL_ARRAY_WORD);
    return hasWrongIndex ? RETRY : undefined;
  }

  /** Leaves the type undefined if it needs a lookup. */
  private replaceType(variable: Variable, typeField: number): void {
    this.hasContradiction ||= variable.isTypeConfirmed;
    this.program.revision += 1;
    const isLogixArray = variable.indexCount > 0 && this.program.profile.family === 'logix';
    if (typeField === TypeCode.dword) variable.dataType = isLogixArray ? BOOL_ARRAY_WORD : undefined;
    else variable.dataType = findBuiltInType(typeField);
  }

  /** Evaluates a read of two elements, which only an array accepts. */
  private checkScalar(probe: ReadOperation | undefined, elementLength: number): FollowUp | undefined {
    if (!probe || probe.variable.checks) return undefined;
    const { variable } = probe;
    const outcome = this.getOutcome(probe);
    if (outcome instanceof EthernetIpError) {
      if (INCONCLUSIVE_STATUS_CODES.includes(outcome.details.statusCode))
        return { action: 'fail', error: outcome };
    } else if (outcome.isPartial || outcome.length > elementLength) {
      this.hasContradiction ||= variable.elementCount === 0;
      return this.createLookup(variable, 0, outcome);
    }
    if (variable.elementCount !== 0) this.program.revision += 1;
    variable.elementCount = 0;
    return undefined;
  }

  /** Checks that no enclosing structure is an array without an index. */
  private checkEnclosure(structure: Variable | undefined): FollowUp | undefined {
    if (!structure) return undefined;
    if (structure.elementCount) return RETRY;
    return (
      this.checkScalar(this.plan.enclosureProbes.get(structure), 0) ?? this.checkEnclosure(structure.parent)
    );
  }

  /** Checks that `data` is the whole of a variable without subscript. */
  private checkElementCount(operation: ReadOperation, data: TagData): FollowUp | undefined {
    const elementCount = operation.variable.elementCount || 1;
    if (operation.elementCount !== elementCount && elementCount <= MAX_ELEMENT_COUNT) return RETRY;
    return operation.probe && this.checkScalar(operation.probe, data.length);
  }

  private storeValues(operation: ReadOperation, dataType: DataType, data: TagData): FollowUp | undefined {
    const { variable, elementCount, startIndex, selections } = operation;
    const { byteSize = 0 } = dataType;
    if (data.isPartial || (byteSize === 0 && variable.indexCount > 0 && elementCount > 1)) return RETRY;
    const expectedLength = byteSize * elementCount;
    // Some devices pad their data to an even length.
    const hasExpectedLength =
      byteSize === 0 ||
      data.length === expectedLength ||
      data.length === expectedLength + (expectedLength % 2);
    if (
      !hasExpectedLength ||
      (dataType !== operation.plannedType && selections.some(({ member }) => member))
    ) {
      const detail = `expected ${expectedLength} bytes of ${dataType.type.name}, received ${data.length}`;
      return this.isolateTargets(operation) ?? { action: 'fail', error: createMalformedReplyError(detail) };
    }
    try {
      // Without a JIT compiler, an iterator costs more than decoding one value.
      for (let index = 0; index < selections.length; index += 1) {
        const selection = selections[index] as Selection;
        const elementOffset =
          elementCount === 1 ? 0 : getElementIndex(dataType, selection.index) - startIndex;
        const offset = data.offset + elementOffset * byteSize;
        this.results[selection.resultIndex] = extractValue(selection, dataType, data, offset);
        if (!selection.target.exists || selection.target.isIsolated)
          this.recordExistence(selection.target, true);
      }
    } catch (error) {
      return { action: 'fail', error: toRequestError(error) };
    }
    return undefined;
  }

  private recordExistence(target: Target, exists: boolean): void {
    this.hasContradiction ||= target.exists === !exists;
    target.exists = exists;
    if (!exists || !target.isIsolated || target.isolationCount >= MAX_ISOLATION_COUNT) return;
    target.isIsolated = false;
    this.program.revision += 1;
  }

  private interpretError(operation: ReadOperation, error: EthernetIpError): FollowUp {
    const { program } = this;
    const { variable, selections } = operation;
    const { statusCode, cause } = error.details;
    if (statusCode === undefined) return { action: 'fail', error };
    if (statusCode === ACCESS_DENIED) {
      variable.isWholeReadDenied = true;
      return this.isolateTargets(operation) ?? { action: 'readComponents', error };
    }
    if (operation.isByInstance) {
      variable.isInstanceRefused = true;
      if (statusCode === UNRESOLVED_PATH) program.supportsInstanceAddressing = false;
      return RETRY;
    }
    if (statusCode === UNRESOLVED_PATH && variable.parent && variable.requiresWholeTag === undefined)
      return { action: 'lookUp', variable, lookUp: () => redirectToWholeTag(program, variable) };
    if (this.isolateTargets(operation)) return RETRY;
    if (cause === 'missing' || statusCode === UNRESOLVED_PATH)
      for (const { target } of selections) this.recordExistence(target, false);
    return { action: 'fail', error };
  }

  /** Makes the targets of a merged read be read separately. Returns undefined if the read was not merged. */
  private isolateTargets({ variable, elementCount, selections }: ReadOperation): FollowUp | undefined {
    const isRange = variable.indexCount > 0 && elementCount > 1;
    if (!isRange && !selections.some(({ member, target }) => member && !target.variable.requiresWholeTag))
      return undefined;
    for (const { target } of selections) {
      if (!target.isIsolated) target.isolationCount += 1;
      target.isIsolated = true;
    }
    return RETRY;
  }
}
