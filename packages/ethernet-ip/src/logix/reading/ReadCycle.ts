import type { ReadPriority, ReadResult } from '../../drivers/Driver';
import { createMalformedReplyError, EthernetIpError, toRequestError } from '../../errors';
import { BOOL_ARRAY_WORD, findBuiltInType, TypeCode, type DataType } from '../dataTypes';
import type { ProgramCache } from '../ProgramCache';
import type { ProgramMonitor } from '../ProgramMonitor';
import { MAX_ELEMENT_COUNT, type TagData } from '../tagServices';
import { executePlan, type ReadOutcome } from './executePlan';
import { extractValue } from './extractValue';
import { getElementIndex, type Selection } from './mergeMembers';
import { readComponents } from './readComponents';
import { INVALID_PATH_ERROR, PROBE_INTERVAL_MS, ReadPlan, type ReadOperation } from './ReadPlan';
import { redirectToWholeTag, resolveVariable } from './resolveVariable';
import { runLookup } from './runLookup';
import { MAX_PATH_COUNT, type Target, type Variable } from './VariableTable';

/** Each round learns something about every path that it leaves unresolved, and there are fewer things to learn. */
const MAX_ROUND_COUNT = 8;
/** A target that has been in this many failed merges stays apart. */
const MAX_ISOLATION_COUNT = 2;
const ACCESS_DENIED = '0x0F';
/** The status of a device that cannot resolve a path, whether its tag is missing or its form is unsupported. */
const UNRESOLVED_PATH = '0x03';
const PROGRAM_CHANGING_RESULT: ReadResult = {
  error: new EthernetIpError('protocol', 'The program in the controller is changing'),
};

export interface CycleOptions {
  priority: ReadPriority;
  lookupTimeoutMs: number;
  readPaths(paths: readonly string[]): Promise<ReadResult[]>;
}

/** Reads a set of paths once. A path whose reply shows that it was planned wrongly is read again in a further round. */
export class ReadCycle {
  private readonly program: ProgramCache;
  private readonly results: ReadResult[];
  private readonly definitionDependentOperations: ReadOperation[] = [];
  private retryIndices: number[] = [];
  private followUps: Promise<void>[] = [];
  private hasContradiction = false;

  constructor(
    private readonly monitor: ProgramMonitor,
    private readonly paths: readonly string[],
    private readonly options: CycleOptions,
  ) {
    this.program = monitor.program;
    this.results = new Array<ReadResult>(paths.length).fill(PROGRAM_CHANGING_RESULT);
  }

  /** If the program changes meanwhile, only the results that needed no definition are values. */
  async run(firstPlan: ReadPlan): Promise<ReadResult[]> {
    const { monitor, program } = this;
    let plan = firstPlan;
    for (const resultIndex of plan.invalidIndices) this.results[resultIndex] = { error: INVALID_PATH_ERROR };
    for (let roundCount = 1; ; roundCount += 1) {
      const outcomes = await executePlan(monitor, plan, this.options.priority);
      for (const operation of plan.operations) {
        if (operation.selections.length === 0) continue;
        this.handleOutcome(
          operation,
          outcomes[operation.id] as ReadOutcome,
          operation.probe && outcomes[operation.probe.id],
        );
      }
      if (this.hasContradiction) monitor.reportChange(program);
      await Promise.all(this.followUps.splice(0));
      if (monitor.program !== program || this.retryIndices.length === 0 || roundCount === MAX_ROUND_COUNT)
        break;
      plan = new ReadPlan(program, this.paths, this.retryIndices.splice(0), monitor.changeDetectionQuery);
    }
    if (monitor.program !== program) {
      for (const { selections } of this.definitionDependentOperations)
        this.setResults(selections, PROGRAM_CHANGING_RESULT);
    }
    return this.results;
  }

  private handleOutcome(operation: ReadOperation, outcome: ReadOutcome, probeOutcome?: ReadOutcome): void {
    const { variable, plannedType } = operation;
    const isIndexed = variable.indexCount > 0;
    const sample = outcome instanceof EthernetIpError && isIndexed ? probeOutcome : outcome;
    if (sample && !(sample instanceof EthernetIpError)) {
      if (!this.confirmType(variable, sample.typeField))
        return this.resolveAndRetry(operation, sample === outcome ? operation.startIndex : 0, sample);
    }
    if (isIndexed && (variable.dataType === BOOL_ARRAY_WORD) !== (plannedType === BOOL_ARRAY_WORD))
      this.retry(operation);
    else if (outcome instanceof EthernetIpError) this.handleError(operation, outcome);
    else if (isIndexed || this.confirmLength(operation, outcome, probeOutcome))
      this.deliverValues(operation, variable.dataType as DataType, outcome);
  }

  /** Returns false if the type needs a lookup. */
  private confirmType(variable: Variable, typeField: number): boolean {
    if (variable.dataType?.typeField !== typeField) {
      this.hasContradiction ||= variable.isTypeConfirmed;
      this.program.revision += 1;
      if (typeField !== TypeCode.dword) variable.dataType = findBuiltInType(typeField);
      else
        variable.dataType =
          variable.indexCount > 0 && this.program.profile.family === 'logix' ? BOOL_ARRAY_WORD : undefined;
    }
    return (variable.isTypeConfirmed = variable.dataType !== undefined);
  }

  /** Returns true if `data` is all of a variable without subscript. Otherwise, it handles the operation. */
  private confirmLength(operation: ReadOperation, data: TagData, probeOutcome?: ReadOutcome): boolean {
    const { variable } = operation;
    if (probeOutcome instanceof EthernetIpError && probeOutcome.details.statusCode === undefined) {
      this.setResults(operation.selections, { error: probeOutcome });
      return false;
    }
    if (probeOutcome && !variable.checks) {
      if (
        !(probeOutcome instanceof EthernetIpError) &&
        (probeOutcome.isPartial || probeOutcome.length > data.length)
      ) {
        this.hasContradiction ||= variable.elementCount === 0;
        this.resolveAndRetry(operation, 0, data);
        return false;
      }
      const timeMs = performance.now();
      if (timeMs - variable.probedAtMs >= PROBE_INTERVAL_MS) this.program.revision += 1;
      variable.probedAtMs = timeMs;
      variable.elementCount = 0;
    }
    const elementCount = variable.elementCount || 1;
    if (operation.elementCount === elementCount || elementCount > MAX_ELEMENT_COUNT) return true;
    this.retry(operation);
    return false;
  }

  private deliverValues(operation: ReadOperation, dataType: DataType, data: TagData): void {
    const { variable, elementCount, startIndex, selections } = operation;
    const { byteSize = 0 } = dataType;
    if (data.isPartial || (byteSize === 0 && variable.indexCount > 0 && elementCount > 1))
      return this.retry(operation);
    const expectedLength = byteSize * elementCount;
    const hasOtherLayout = dataType !== operation.plannedType && selections.some(({ member }) => member);
    // Some devices pad their data to an even length.
    if (
      hasOtherLayout ||
      (byteSize > 0 &&
        data.length !== expectedLength &&
        data.length !== expectedLength + (expectedLength % 2))
    ) {
      const error = createMalformedReplyError(
        `expected ${expectedLength} bytes of ${dataType.type.name}, received ${data.length}`,
      );
      return this.isolateTargets(operation) ? undefined : this.setResults(selections, { error });
    }
    if (variable.checks) this.definitionDependentOperations.push(operation);
    try {
      for (const selection of selections) {
        const offset = data.offset + (getElementIndex(dataType, selection.index) - startIndex) * byteSize;
        this.results[selection.resultIndex] = extractValue(selection, dataType, data, offset);
        if (!selection.target.hasValue || selection.target.isIsolated) this.recordSuccess(selection.target);
      }
    } catch (error) {
      this.setResults(selections, { error: toRequestError(error) });
    }
  }

  private recordSuccess(target: Target): void {
    target.hasValue = true;
    if (this.monitor.missingPaths.delete(target.path)) this.hasContradiction = true;
    if (!target.isIsolated || target.isolationCount >= MAX_ISOLATION_COUNT) return;
    target.isIsolated = false;
    this.program.revision += 1;
  }

  private handleError(operation: ReadOperation, error: EthernetIpError): void {
    const { program } = this;
    const { variable, selections } = operation;
    const { statusCode, cause } = error.details;
    if (statusCode === undefined) return this.setResults(selections, { error });
    if (statusCode === ACCESS_DENIED) variable.isWholeReadDenied = true;
    else if (operation.isByInstance) {
      variable.isInstanceRefused = true;
      if (statusCode === UNRESOLVED_PATH) program.supportsInstanceAddressing = false;
      return this.retry(operation);
    }
    if (statusCode === UNRESOLVED_PATH && variable.parent && variable.requiresWholeTag === undefined)
      return this.lookUpAndRetry(operation, () => redirectToWholeTag(program, variable));
    if (this.isolateTargets(operation)) return;
    this.setResults(selections, { error });
    if (statusCode === ACCESS_DENIED) this.followUps.push(this.readDeniedStructure(operation));
    else if (cause === 'missing' || statusCode === UNRESOLVED_PATH) this.recordMissingTargets(selections);
  }

  private recordMissingTargets(selections: readonly Selection[]): void {
    const { missingPaths } = this.monitor;
    if (missingPaths.size > MAX_PATH_COUNT) missingPaths.clear();
    for (const { target } of selections) {
      this.hasContradiction ||= target.hasValue;
      missingPaths.add(target.path);
    }
  }

  /** Retries the targets of a merged read separately. Returns false if the read was not merged. */
  private isolateTargets(operation: ReadOperation): boolean {
    const isRange = operation.variable.indexCount > 0 && operation.elementCount > 1;
    if (
      !isRange &&
      !operation.selections.some(({ member, target }) => member && !target.variable.requiresWholeTag)
    )
      return false;
    for (const { target } of operation.selections) {
      if (!target.isIsolated) target.isolationCount += 1;
      target.isIsolated = true;
    }
    this.retry(operation);
    return true;
  }

  /** One inaccessible member denies the whole structure, so this reads the others. The error stays on failure. */
  private async readDeniedStructure({ variable, selections }: ReadOperation): Promise<void> {
    const { program, options } = this;
    if (!program.findDeclaration(variable))
      await runLookup(variable, options.lookupTimeoutMs, () => program.loadDeclaration(variable)).catch(
        toRequestError,
      );
    const declaration = program.findDeclaration(variable);
    if (!declaration) return;
    const reads = selections.map(async ({ target, resultIndex, member }) => {
      const value = member ? undefined : await readComponents(target, declaration, options.readPaths);
      if (value) this.results[resultIndex] = { value, type: declaration.dataType.type };
    });
    await Promise.all(reads);
  }

  private resolveAndRetry(operation: ReadOperation, elementIndex: number, { typeField }: TagData): void {
    this.lookUpAndRetry(operation, () =>
      resolveVariable(this.program, operation.variable, elementIndex, typeField),
    );
  }

  private lookUpAndRetry(operation: ReadOperation, lookUp: () => Promise<void>): void {
    const { program } = this;
    if (this.hasContradiction || this.monitor.program !== program) return;
    const lookup = runLookup(operation.variable, this.options.lookupTimeoutMs, async () => {
      await lookUp();
      program.revision += 1;
    });
    this.followUps.push(
      lookup.then(
        () => this.retry(operation),
        (error: unknown) => this.setResults(operation.selections, { error: toRequestError(error) }),
      ),
    );
  }

  private retry({ selections }: ReadOperation): void {
    this.program.revision += 1;
    for (const { resultIndex } of selections) this.retryIndices.push(resultIndex);
  }

  private setResults(selections: readonly Selection[], result: ReadResult): void {
    for (const { resultIndex } of selections) this.results[resultIndex] = result;
  }
}
