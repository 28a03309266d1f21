import type { ReadPriority, ReadResult } from '../../drivers/Driver';
import { EthernetIpError, toRequestError } from '../../errors';
import type { ProgramCache } from '../ProgramCache';
import type { ProgramMonitor } from '../ProgramMonitor';
import { executePlan } from './executePlan';
import { readComponents } from './readComponents';
import { ReadPlan, type ReadOperation } from './ReadPlan';
import { ReplyInterpreter, type FollowUp } from './ReplyInterpreter';
import { runLookup } from '../../drivers/runLookup';

/** Each round learns something about every path that it leaves unresolved, and there are fewer things to learn. */
const MAX_ROUND_COUNT = 8;
const PROGRAM_CHANGING_RESULT: ReadResult = {
  error: new EthernetIpError('protocol', 'The program in the controller is changing'),
};

interface CycleOptions {
  priority: ReadPriority;
  lookupTimeoutMs: number;
  readPaths(paths: readonly string[]): Promise<ReadResult[]>;
}

/** Reads a set of paths once. A path whose reply shows that it was planned wrongly is read in a further round. */
export class ReadCycle {
  private readonly program: ProgramCache;
  private readonly results: ReadResult[];
  private readonly executedPlans: ReadPlan[] = [];
  private readonly retryIndices: number[] = [];

  constructor(
    private readonly monitor: ProgramMonitor,
    private readonly paths: readonly string[],
    private readonly options: CycleOptions,
  ) {
    this.program = monitor.program;
    this.results = new Array<ReadResult>(paths.length).fill(PROGRAM_CHANGING_RESULT);
  }

  private get isProgramCurrent(): boolean {
    return this.monitor.program === this.program;
  }

  /** If the program changes meanwhile, only the results that needed no definition are values. */
  async runPlan(firstPlan: ReadPlan): Promise<ReadResult[]> {
    const { monitor, program, paths, retryIndices } = this;
    await this.runRound(firstPlan);
    for (
      let count = 1;
      count < MAX_ROUND_COUNT && retryIndices.length > 0 && this.isProgramCurrent;
      count += 1
    )
      await this.runRound(new ReadPlan(program, paths, retryIndices.splice(0), monitor.changeDetectionQuery));
    if (!this.isProgramCurrent) for (const plan of this.executedPlans) this.discardDependentValues(plan);
    return this.results;
  }

  /** Discards the values that relied on a cached definition, or on a probe of an earlier round. */
  private discardDependentValues({ operations }: ReadPlan): void {
    const { results } = this;
    for (const { variable, probe, selections } of operations) {
      if (!variable.checks && !variable.parent && (probe || variable.indexCount > 0)) continue;
      for (const { resultIndex } of selections)
        if (!results[resultIndex]?.error) results[resultIndex] = PROGRAM_CHANGING_RESULT;
    }
  }

  private async runRound(plan: ReadPlan): Promise<void> {
    this.executedPlans.push(plan);
    const outcomes = await executePlan(this.monitor, plan, this.options.priority);
    const interpreter = new ReplyInterpreter(this.program, plan, outcomes, this.results);
    const followUps: [ReadOperation, FollowUp][] = [];
    plan.pathErrors.forEach((error, resultIndex) => (this.results[resultIndex] = { error }));
    const { operations } = plan;
    for (let id = 0; id < operations.length; id += 1) {
      const operation = operations[id] as ReadOperation;
      if (operation.selections.length === 0) continue;
      const followUp = interpreter.interpretOperation(operation);
      if (followUp) followUps.push([operation, followUp]);
    }
    if (interpreter.hasContradiction) this.monitor.reportChange(this.program);
    await Promise.all(followUps.map(([operation, followUp]) => this.runFollowUp(operation, followUp)));
  }

  private async runFollowUp(operation: ReadOperation, followUp: FollowUp): Promise<void> {
    if ('error' in followUp) this.setResults(operation, { error: followUp.error });
    if (followUp.action === 'fail' || !this.isProgramCurrent) return;
    if (followUp.action === 'readComponents') return this.readDeniedStructure(operation);
    if (followUp.action === 'lookUp') {
      try {
        await runLookup(followUp.variable, this.options.lookupTimeoutMs, async () => {
          await followUp.lookUp();
          this.program.revision += 1;
        });
      } catch (error) {
        return this.setResults(operation, { error: toRequestError(error) });
      }
    }
    this.program.revision += 1;
    for (const { resultIndex } of operation.selections) this.retryIndices.push(resultIndex);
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

  private setResults({ selections }: ReadOperation, result: ReadResult): void {
    for (const { resultIndex } of selections) this.results[resultIndex] = result;
  }
}
