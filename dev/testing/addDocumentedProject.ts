import type { Collections } from '@ferrule/mobile/src/domain/project/collections';
import { createBlock } from '@ferrule/mobile/src/domain/schema/createItems';
import type { AppRuntime } from '@ferrule/mobile/src/runtime/AppRuntime';
import { getLogDirectory, getMediaDirectory } from '@ferrule/mobile/src/storage/paths';

import { createIoPoint } from './createIoPoint';

const TIMESTAMP = '2026-03-02T08:00:00.000Z';
const MEDIA_FILES = ['photo.jpg', 'logic.jpg', 'plan.jpg', 'nameplate.jpg'];
const WRITE_FIELDS = { at: TIMESTAMP, controller: '1769-L33ER · 192.0.2.10 · 00C0FFEE', isSimulated: false };

const COLLECTIONS: Partial<Collections> = {
  ioPoints: [
    createIoPoint(0, {
      status: 'checked',
      note: 'Ader 2,5 mm² geprüft',
      photoFile: 'photo.jpg',
      check: { at: TIMESTAMP, checker: 'Early shift', source: 'manual', observedValues: '' },
    }),
    ...[1, 2, 3].map((index) => createIoPoint(index)),
  ],
  logicPages: [
    { id: 'logic-1', name: 'Infeed logic', imageFile: 'logic.jpg', notes: 'Rung 12 holds the infeed.' },
  ],
  planPages: [{ id: 'plan-1', name: 'Main supply', imageFile: 'plan.jpg', notes: '' }],
  datasheetSections: [
    {
      id: 'controller',
      rows: [
        { id: 'row-1', label: 'Type', value: '1769-L33ER' },
        { id: 'row-2', label: 'Serial number', value: '00C0FFEE' },
      ],
      imageFiles: ['nameplate.jpg'],
    },
  ],
  schemas: [
    {
      id: 'schema-1',
      name: 'Hall network',
      blocks: [createBlock({ id: 'block-1', name: 'Switch 1' })],
      links: [],
      zones: [],
      images: [],
    },
  ],
  quickLinks: [
    { id: 'link-1', targetType: 'schema', targetId: 'schema-1', label: 'Hall network' },
    { id: 'link-2', targetType: 'logic', targetId: 'logic-1', label: 'Infeed logic' },
  ],
  changeEntries: [
    {
      id: 'change-1',
      at: TIMESTAMP,
      targetType: 'io',
      targetId: 'point-0',
      resultPointIds: ['point-0'],
      text: 'PE_0 · Status: Open → Checked',
    },
    {
      id: 'change-2',
      at: TIMESTAMP,
      targetType: 'schema',
      targetId: 'schema-1',
      itemId: 'block-1',
      text: 'Added Switch 1',
    },
    {
      id: 'change-3',
      at: TIMESTAMP,
      targetType: 'schema',
      targetId: 'schema-1',
      itemId: 'block-2',
      text: 'Deleted Switch 2',
    },
    { id: 'change-4', at: TIMESTAMP, targetType: 'plan', targetId: 'plan-1', text: 'Added page Main supply' },
    {
      id: 'change-5',
      at: TIMESTAMP,
      targetType: 'datasheet',
      targetId: 'controller',
      itemId: 'row-1',
      text: 'Controller · Added Type: 1769-L33ER',
    },
  ],
  writeLogEntries: [
    {
      ...WRITE_FIELDS,
      id: 'write-1',
      path: 'Batch_Target',
      oldValue: '500',
      newValue: '42',
      outcome: 'confirmed',
      detail: 'Read back: 42',
    },
    {
      ...WRITE_FIELDS,
      id: 'write-2',
      path: 'Program:Filling.Tank_Level_Transmitter.Scaled',
      oldValue: '81.4',
      newValue: '0.5',
      outcome: 'refused',
      detail: 'Status 0x0F: Privilege violation. The old value stays.',
    },
  ],
};

/** Adds "Line 3" with I/O results, documents, histories and a log file. Every image holds `imageBytes`. */
export function addDocumentedProject({ projects, services: { files } }: AppRuntime, imageBytes: Uint8Array) {
  const stagingDirectory = projects.createStagingDirectoryPath();
  for (const mediaFile of MEDIA_FILES)
    files.writeFile(`${getMediaDirectory(stagingDirectory)}/${mediaFile}`, imageBytes);
  files.writeFile(
    `${getLogDirectory(stagingDirectory)}/Füllstand 1.csv`,
    `Time,Tank_Level\r\n${TIMESTAMP},81.4\r\n`,
  );
  return projects.addProject({
    fields: { id: 'line-3', name: 'Line 3', controllerIp: '192.0.2.10', controllerSerial: '00C0FFEE' },
    collections: COLLECTIONS,
    stagingDirectory,
  });
}
