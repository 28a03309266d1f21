import type { NetworkSchema } from '../types';

/** The result of one user action: one undo step and one change entry. */
export interface SchemaEdit {
  schema: NetworkSchema;
  /** The text of the change entry. */
  text: string;
  /** The target of the change entry's jump link. */
  itemId?: string;
  /** The items that the edit created. */
  createdIds?: string[];
}
