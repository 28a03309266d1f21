import type { ReadPriority, ReadResult } from '../../drivers/Driver';
import { EthernetIpError, toRequestError } from '../../errors';
import type { Priority } from '../../transport/RequestQueue';
import type { ProgramCache } from '../ProgramCache';
import type { ProgramMonitor } from '../ProgramMonitor';
import { ReadCycle } from './ReadCycle';
import { ReadPlan, type ReadOperation } from './ReadPlan';
import { getRootVariable } from './VariableTable';

/** Reads paths through cached plans. */
export class TagReader {
  private readonly plans = new WeakMap<readonly string[], ReadPlan>();

  constructor(
    private readonly monitor: ProgramMonitor,
    private readonly pollLookupTimeoutMs: number,
  ) {}

  async readTags(paths: readonly string[], priority: ReadPriority): Promise<ReadResult[]> {
    const { program } = this.monitor;
    try {
      const results = await this.runCycle(paths, priority);
      return this.monitor.program === program ? results : await this.runCycle(paths, priority);
    } catch (error) {
      const result = { error: toRequestError(error) };
      return paths.map(() => result);
    }
  }

  private runCycle(paths: readonly string[], priority: ReadPriority): Promise<ReadResult[]> {
    const { program, changeDetectionQuery } = this.monitor;
    const cachedPlan = this.plans.get(paths);
    const plan = cachedPlan?.isCurrent(program)
      ? cachedPlan
      : new ReadPlan(program, paths, paths.keys(), changeDetectionQuery);
    const results = new ReadCycle(this.monitor, paths, {
      priority,
      lookupTimeoutMs: priority === 'poll' ? this.pollLookupTimeoutMs : Infinity,
      readPaths: (componentPaths) => this.readTags(componentPaths, priority),
    }).runPlan(plan);
    if (plan !== cachedPlan) {
      this.plans.set(paths, plan);
      void prepareLaterCycles(program, plan);
    }
    return results;
  }
}

/** For a plan of several packets, opens more connections and loads the definitions that make it smaller. */
async function prepareLaterCycles(program: ProgramCache, plan: ReadPlan): Promise<void> {
  const { packets, operations, probeCount } = plan;
  const { transport, supportsBatching } = program.batcher;
  if (packets.length < 2) return;
  if (supportsBatching)
    transport.expandPool(Math.round(packets.length * (1 - probeCount / operations.length)));
  // If the last round trip of a short cycle leaves a connection idle, a page per cycle costs nothing. Otherwise the
  // pages delay the cycles in any case, and do so least if they occupy one connection until they are complete.
  const { connectionCount } = transport;
  const hasIdleConnection = packets.length % connectionCount !== 0 && packets.length < connectionCount * 2;
  const priority = connectionCount === 1 || hasIdleConnection ? 'listing' : 'query';
  try {
    for (const scope of plan.scopesWithoutChecks) await program.scalarChecks.loadChecks(scope, priority);
    if (supportsBatching && program.hasChangeDetection && probeCount === 0)
      await prefetchDeclarations(program, operations, priority);
  } catch (error) {
    // Reads by name work without the definitions.
    if (!(error instanceof EthernetIpError)) throw error;
    program.revision += 1;
  }
}

async function prefetchDeclarations(
  program: ProgramCache,
  operations: readonly ReadOperation[],
  priority: Priority,
): Promise<void> {
  const variables = operations
    .map(({ variable }) => variable)
    .filter(
      ({ declaration, isPrefetched, parent }) =>
        !declaration && !isPrefetched && (parent || program.supportsInstanceAddressing),
    );
  if (variables.length === 0) return;
  for (const variable of variables) variable.isPrefetched = true;
  const templateIds = new Set<number>();
  for (const { scope, name } of new Set(variables.map(getRootVariable))) {
    const symbol =
      program.symbols.findSymbol(scope, name) ?? (await program.symbols.loadSymbol(scope, name, priority));
    if (symbol?.record.isStructure) templateIds.add(symbol.record.typeId);
  }
  await Promise.all(Array.from(templateIds, (id) => program.templates.loadNestedTemplates(id, priority)));
  program.revision += 1;
}
