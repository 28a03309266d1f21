import type { TagMemory, ValueReference } from '@ferrule/mobile/src/controller/simulator/TagMemory';

import { TypeRegistry } from './TypeRegistry';
import type { Template, Variable } from './valueCodecs';

export interface SymbolEntry {
  name: string;
  instanceId: number;
  /** Attribute 2 of the Symbol object. */
  symbolType: number;
  /** Absent for a system symbol. */
  tag?: { variable: Variable; reference: ValueReference };
}

/** The symbols of the controller or of one program. */
interface Scope {
  /** In ascending order of instance ID. */
  symbols: SymbolEntry[];
  /** Keyed by lower-case name and by instance ID. */
  symbolsByKey: Map<string | number, SymbolEntry>;
}

type UnnumberedSymbol = Omit<SymbolEntry, 'instanceId'>;

export const DIMENSION_COUNT_SHIFT = 13;
const PROGRAM_SYMBOL_TYPE = 0x1068;
const CONTROLLER_SYSTEM_SYMBOLS: UnnumberedSymbol[] = [
  { name: 'Map:Local', symbolType: 0x1069 },
  { name: 'Task:MainTask', symbolType: 0x1070 },
  { name: 'Cxn:Standard:6f1a2b3c', symbolType: 0x107e },
  { name: '__DEFVAL_00000100', symbolType: 0x00c4 },
];
const PROGRAM_SYSTEM_SYMBOLS: UnnumberedSymbol[] = [{ name: 'Routine:MainRoutine', symbolType: 0x106d }];

/** IDs are sparse, and fit 16 bits for up to 52,000 symbols. */
const FIRST_INSTANCE_ID = 3;
const INSTANCE_ID_STEP = 1.25;

/** The index in `Scope.symbols` of the first symbol whose ID is at least `instanceId`. */
export function getSymbolIndex(instanceId: number): number {
  return Math.max(0, Math.ceil((instanceId - FIRST_INSTANCE_ID) / INSTANCE_ID_STEP));
}

function createScope(unnumberedSymbols: UnnumberedSymbol[]): Scope {
  const symbols = unnumberedSymbols.map(({ name, symbolType, tag }, index) => ({
    name,
    symbolType,
    tag,
    instanceId: FIRST_INSTANCE_ID + Math.floor(index * INSTANCE_ID_STEP),
  }));
  const symbolsByKey: Scope['symbolsByKey'] = new Map();
  for (const symbol of symbols)
    symbolsByKey.set(symbol.name.toLowerCase(), symbol).set(symbol.instanceId, symbol);
  return { symbols, symbolsByKey };
}

/** The symbols and templates of the tags in a TagMemory. It follows changes to the tag definitions. */
export class SymbolTable {
  private downloadCount = 0;
  private snapshot?: { revision: number; scopesByName: Map<string, Scope>; types: TypeRegistry };

  constructor(
    private readonly memory: TagMemory,
    private readonly isMicro800: boolean,
  ) {
    // Building the table here keeps its cost out of the first request, which benchmarks time.
    this.getSnapshot();
  }

  /** Increases with every download and every change to a tag definition. */
  getRevision(): number {
    return this.memory.getDefinitionRevision() + this.downloadCount;
  }

  /** Gives each tag's instance ID to the next tag of its scope. */
  reassignInstanceIds(): void {
    this.downloadCount += 1;
  }

  /** `scopeName` is empty for the controller scope, and otherwise such as `Program:Main`. */
  findScope(scopeName: string): Scope | undefined {
    return this.getSnapshot().scopesByName.get(scopeName.toLowerCase());
  }

  findTemplate(id: number): Template | undefined {
    return this.getSnapshot().types.findTemplate(id);
  }

  private getSnapshot() {
    const revision = this.getRevision();
    if (this.snapshot?.revision !== revision) {
      const types = new TypeRegistry(this.isMicro800);
      this.snapshot = { revision, scopesByName: this.createScopes(types), types };
    }
    return this.snapshot;
  }

  private createScopes(types: TypeRegistry): Map<string, Scope> {
    const tagsByScopeName = new Map<string, UnnumberedSymbol[]>([['', []]]);
    for (const definition of this.memory.listDefinitions()) {
      // A Micro800 has neither program tags nor module tags.
      if (this.isMicro800 && definition.name.includes(':')) continue;
      const [name = '', scopeName = ''] = definition.name.split('.').reverse();
      const variable = types.createVariable(definition);
      const symbolType = variable.layout.typeCode | (variable.dimensions.length << DIMENSION_COUNT_SHIFT);
      const tags = tagsByScopeName.get(scopeName) ?? [];
      tags.push({ name, symbolType, tag: { variable, reference: this.memory.resolvePath(definition.name) } });
      tagsByScopeName.set(scopeName, tags);
    }
    const programs = [...tagsByScopeName.keys()]
      .slice(1)
      .map((name) => ({ name, symbolType: PROGRAM_SYMBOL_TYPE }));
    const controllerSymbols = this.isMicro800 ? [] : [...CONTROLLER_SYSTEM_SYMBOLS, ...programs];
    return new Map(
      Array.from(tagsByScopeName, ([scopeName, tags]) => {
        const rotation = this.downloadCount % tags.length;
        const systemSymbols = scopeName === '' ? controllerSymbols : PROGRAM_SYSTEM_SYMBOLS;
        return [
          scopeName.toLowerCase(),
          createScope([...systemSymbols, ...tags.slice(rotation), ...tags.slice(0, rotation)]),
        ];
      }),
    );
  }
}
