import type { z } from 'zod';

import { alarmDefinitionSchema, alarmEventSchema } from '../alarms/types';
import { hasTarget } from '../changes/changeTargets';
import { changeEntrySchema } from '../changes/types';
import { datasheetSectionSchema, documentPageSchema, quickLinkSchema } from '../documents/types';
import { hmiScreenSchema } from '../hmi/types';
import { ioPointSchema } from '../io/types';
import { networkSchemaSchema } from '../schema/types';
import { pinnedTagSchema, tagDescriptionSchema, writeLogEntrySchema } from '../tags/records';
import { trendSessionSchema, trendSetupSchema } from '../trends/types';

/** The record schema of each collection. A collection's name is also the base name of its file. */
export const RECORD_SCHEMAS = {
  ioPoints: ioPointSchema,
  hmiScreens: hmiScreenSchema,
  logicPages: documentPageSchema,
  planPages: documentPageSchema,
  datasheetSections: datasheetSectionSchema,
  alarmDefinitions: alarmDefinitionSchema,
  alarmEvents: alarmEventSchema,
  trendSetups: trendSetupSchema,
  trendSessions: trendSessionSchema,
  schemas: networkSchemaSchema,
  quickLinks: quickLinkSchema,
  changeEntries: changeEntrySchema,
  pinnedTags: pinnedTagSchema,
  tagDescriptions: tagDescriptionSchema,
  writeLogEntries: writeLogEntrySchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type CollectionRecord<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
export type Collections = { readonly [Name in CollectionName]: readonly CollectionRecord<Name>[] };

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** Returns the names of the media files that any record references. */
export function listMediaFiles(collections: Collections): Set<string> {
  const mediaFiles = new Set<string>();
  const addFile = (file: string | undefined) => file && mediaFiles.add(file);
  for (const point of collections.ioPoints) addFile(point.photoFile);
  for (const entry of collections.changeEntries)
    if (entry.photoFile && hasTarget(collections, entry)) addFile(entry.photoFile);
  for (const page of [...collections.logicPages, ...collections.planPages]) addFile(page.imageFile);
  for (const section of collections.datasheetSections) section.imageFiles.forEach(addFile);
  for (const schema of collections.schemas) schema.images.forEach((image) => addFile(image.file));
  return mediaFiles;
}
