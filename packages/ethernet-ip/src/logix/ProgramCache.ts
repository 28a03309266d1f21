import { countElements } from '../dimensions';
import { requireStatusCode } from '../errors';
import type { Batcher } from '../transport/Batcher';
import type { Priority } from '../transport/RequestQueue';
import { BOOL_ARRAY_WORD, findBuiltInType, getElementaryType, TypeCode, type DataType } from './dataTypes';
import type { DefinitionCheck } from './definitions/DefinitionCheck';
import { ScalarCheckCache } from './definitions/ScalarCheckCache';
import { SymbolAttribute, type SymbolRecord } from './definitions/symbolObject';
import { REQUIRED_ATTRIBUTE_IDS, SymbolTable } from './definitions/SymbolTable';
import { TemplateCache } from './definitions/TemplateCache';
import { getRootVariable, VariableTable, type Declaration, type Variable } from './reading/VariableTable';

const FIRST_REVISION_WITH_EXTERNAL_ACCESS = 18;
const FIRST_REVISION_WITH_INSTANCE_ADDRESSING = 21;

export interface ControllerProfile {
  family: 'logix' | 'micro800';
  majorRevision: number;
}

/** Everything that is cached about one version of the controller's program. A download replaces the whole object. */
export class ProgramCache {
  readonly symbols: SymbolTable;
  readonly templates: TemplateCache;
  readonly variables = new VariableTable();
  readonly scalarChecks = new ScalarCheckCache(this);
  /** Incremented whenever something is learned that changes how a path is best read. */
  revision = 0;
  supportsInstanceAddressing: boolean;

  constructor(
    readonly batcher: Batcher,
    readonly profile: ControllerProfile,
    /** The change detection reply that preceded every cached definition; undefined if the controller gave none. */
    readonly fingerprint: string | undefined,
  ) {
    const logixRevision = profile.family === 'logix' ? profile.majorRevision : 0;
    this.symbols = new SymbolTable(
      batcher.transport,
      logixRevision >= FIRST_REVISION_WITH_EXTERNAL_ACCESS
        ? [...REQUIRED_ATTRIBUTE_IDS, SymbolAttribute.externalAccess]
        : REQUIRED_ATTRIBUTE_IDS,
    );
    this.templates = new TemplateCache(batcher);
    this.supportsInstanceAddressing =
      this.hasChangeDetection && logixRevision >= FIRST_REVISION_WITH_INSTANCE_ADDRESSING;
  }

  get hasChangeDetection(): boolean {
    return this.fingerprint !== undefined;
  }

  findSymbolType({ isStructure, typeId, dimensionCount }: SymbolRecord): DataType | undefined {
    if (isStructure) return this.templates.findDataType(typeId);
    // A Micro800 has real DWORD arrays, and does not list its BOOL arrays.
    const isBoolArray = typeId === TypeCode.dword && dimensionCount > 0 && this.profile.family === 'logix';
    return isBoolArray ? BOOL_ARRAY_WORD : getElementaryType(typeId);
  }

  /** Uses only the definitions that are already loaded. */
  findDeclaration({ declaration, parent, scope, name }: Variable): Declaration | undefined {
    if (declaration) return declaration;
    if (parent) {
      const structure = this.findDeclaration(parent);
      const member = structure?.dataType.members?.get(name.toLowerCase());
      return structure && member && { ...member, symbol: structure.symbol };
    }
    const symbol = this.symbols.findSymbol(scope, name);
    const dataType = symbol && this.findSymbolType(symbol.record);
    return symbol && dataType && { name, dataType, dimensions: symbol.record.dimensions, offset: 0, symbol };
  }

  /** Resolves with undefined if the variable is not listed, or if the controller refuses to describe it. */
  async loadDeclaration(
    variable: Variable,
    templatePriority: Priority = 'query',
  ): Promise<Declaration | undefined> {
    const { scope, name } = getRootVariable(variable);
    try {
      const symbol = await this.symbols.loadSymbol(scope, name, 'listing');
      if (symbol?.record.isStructure)
        await this.templates.loadNestedTemplates(symbol.record.typeId, templatePriority);
    } catch (error) {
      requireStatusCode(error);
    }
    return this.findDeclaration(variable);
  }

  /** Makes reads of the variable rely on its declaration. */
  applyDeclaration(variable: Variable, declaration: Declaration): void {
    // A BOOL member that is read by name arrives as a whole byte, not as the bit that its template gives.
    const declaredType = declaration.dataType;
    const dataType =
      declaredType === BOOL_ARRAY_WORD
        ? declaredType
        : (findBuiltInType(declaredType.typeField) ?? declaredType);
    if (!variable.isTypeConfirmed || variable.dataType?.typeField === dataType.typeField)
      variable.dataType = dataType;
    if (variable.indexCount === 0) variable.elementCount = countElements(declaration.dimensions);
    variable.declaration = declaration;
    variable.checks = this.listChecks(declaration);
  }

  /** Change detection covers all definitions at once, so there are no checks where it is available. */
  listChecks({ symbol: { record, page } }: Declaration): DefinitionCheck[] {
    if (this.hasChangeDetection) return [];
    return [page.check, ...(record.isStructure ? this.templates.listChecks(record.typeId) : [])];
  }
}
