import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import { createWorkbook } from '@ferrule/dev/testing/createWorkbook';
import { createStatusTransaction } from '@ferrule/mobile/src/domain/io/pointEdits';
import { commitImport } from '@ferrule/mobile/src/import-export/commitImport';

import type { AppDriver, InputFile } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

const IMPORT_ROUTE = '/project/import?type=io';

function createTextFile(name: string, ...lines: string[]): InputFile {
  return { name, buffer: Buffer.from(lines.join('\r\n'), 'latin1') };
}

function chooseImportFile(app: AppDriver, file: InputFile): Promise<void> {
  return app.chooseFile(() => app.pressButtons('Choose file'), file);
}

/** Returns the I/O list as the user can export it, without the header. */
async function exportCsvLines(app: AppDriver): Promise<string[]> {
  const file = await app.captureSharedFile(() => app.pressButtons('Export I/O list', 'CSV'));
  return file.buffer.toString().trim().split('\r\n').slice(1);
}

test('acceptance 9: a row without a tag is listed as an error and the other rows are imported', async ({
  app,
  page,
}) => {
  await app.openProject(IMPORT_ROUTE);
  await expect(app.getButton('Choose file')).toBeVisible();
  await inspectScreen(page, 'import-start');
  await chooseImportFile(
    app,
    createTextFile(
      'Filler I-O list.csv',
      'Tag;Description;Kind;Terminal;Sheet',
      'PE_101;Bottle present, infeed;DI;X2:1;12',
      ';Guard door closed;DI;X2:2;12',
      'TT_301;Rinse water 0-90 °C;AI;X5:1;14',
    ),
  );
  await expect(app.getText('Row 3')).toBeVisible();
  await expect(app.getText('Tag is missing.')).toBeVisible();
  await inspectScreen(page, 'import-errors');
  await app.selectSegment('2 valid');
  await expect(app.getText('AI · Rinse water 0-90 °C · X5:1')).toBeVisible();

  await app.pressButtons('Import 2 points');
  await expect(app.getText('2 points added, 1 row with errors left out')).toBeVisible();
  await inspectScreen(page, 'import-done');
  await app.pressButtons('Open I/O list');
  await expect(page).toHaveURL(/\/project\/io$/);
  await expect(app.getText(/PE_101/)).toBeVisible();
  await expect(app.getText(/TT_301/)).toBeVisible();
  await expect(app.getText(/Guard door/)).toHaveCount(0);
});

test('the sheet, header row, columns and kind of a workbook can be corrected', async ({ app, page }) => {
  await app.openProject(IMPORT_ROUTE);
  await chooseImportFile(app, createTextFile('drawing.pdf', '%PDF-1.7'));
  await expect(app.getSheet()).toContainText('drawing.pdf is not a list that Ferrule reads.');
  await app.pressButtons('OK');

  const workbook = createWorkbook({
    Historia: [
      ['Wersja', 'Opis zmiany'],
      ['1', 'Pierwsza'],
      ['2', 'Druga'],
      ['3', 'Trzecia'],
      ['4', 'Czwarta'],
    ],
    Lista: [
      ['Linia 3', 'Wersja 4'],
      ['Oznaczenie', 'Zacisk'],
      ['YV_1', '007'],
      ['YV_2', '1-2'],
    ],
  });
  await chooseImportFile(app, { name: 'lista.xlsx', buffer: Buffer.from(workbook) });
  await expect(app.getText('The required column “Tag” is missing in Historia.')).toBeVisible();
  await expect(app.getButton('Nothing to import')).toBeDisabled();
  await inspectScreen(page, 'import-missing-column');

  await app.pressButtons('Sheet and columns');
  await app.getByRole('switch', 'Read Historia').click();
  await app.getByRole('switch', 'Read Lista').click();
  await app.pressButtons(
    /^Header row/,
    'Row 2',
    /^Tag/,
    'A · Oznaczenie',
    /^Terminal ?Not imported/,
    'B · Zacisk',
  );
  await expect(app.getButton(/^Terminal ?B · Zacisk/)).toBeVisible();
  await inspectScreen(page, 'import-columns');
  await app.pressButtons('Done');
  await app.selectSegment('DO');
  await expect(app.getText('DO · 007')).toBeVisible();
  await inspectScreen(page, 'import-default-kind');
  await app.pressButtons('Import 2 points');
  expect(await exportCsvLines(app)).toEqual(['YV_1,,DO,,007,,,Open,', 'YV_2,,DO,,1-2,,,Open,']);

  const exportedFile = await app.captureSharedFile(() => app.pressButtons('Export I/O list', 'Excel (XLSX)'));
  expect(exportedFile.name).toMatch(/^Line 3 - IO list - [\d-]+\.xlsx$/);
  await chooseImportFile(app, exportedFile);
  await expect(app.getText('The project already has every valid row')).toBeVisible();
  await app.pressButtons('Cancel');

  await app.selectSegment('Fault list');
  const template = await app.captureSharedFile(() => app.pressButtons('Empty template', 'CSV'));
  await chooseImportFile(app, {
    ...template,
    buffer: Buffer.concat([template.buffer, Buffer.from('Tank_Level,Tank level,warning,,,,,80,,2')]),
  });
  await expect(app.getText(/^Warning · Tank_Level\sH\s≥\s80 · deadband 2$/)).toBeVisible();
  await app.pressButtons('Import 1 fault', 'Open fault list');
  await expect(app.getText('Tank level')).toBeVisible();
});

test('duplicates update after confirmation, and an undo after a restart restores them', async ({
  app,
  page,
}) => {
  const point = createIoPoint(1, {
    address: '',
    plantCode: '',
    description: '',
    status: 'checked',
    note: 'Realigned',
  });
  await app.openProject(IMPORT_ROUTE, { collections: { ioPoints: [point] } });
  const file = createTextFile(
    'revision B.csv',
    'Tag,Kind,Terminal,Status',
    'PE_1,DI,X9:9,',
    'PE_2,DI,X9:10,',
  );

  await chooseImportFile(app, file);
  await app.pressButtons('Import 2 points');
  await expect(app.getSheet()).toContainText('Terminal: X1:2 → X9:9');
  await inspectScreen(page, 'import-duplicates');
  await app.pressButtons('Add only what is new');
  const linesBeforeUpdate = ['PE_1,,DI,,X1:2,W101,,Checked,Realigned', 'PE_2,,DI,,X9:10,,,Open,'];
  expect(await exportCsvLines(app)).toEqual(linesBeforeUpdate);

  await chooseImportFile(app, file);
  await app.pressButtons('Import 1 point', 'Update');
  expect(await exportCsvLines(app)).toContain('PE_1,,DI,,X9:9,W101,,Checked,Realigned');

  await page.reload();
  await app.pressButtons('Undo import', 'Undo');
  await expect(app.getText('Import undone')).toBeVisible();
  expect(await exportCsvLines(app)).toEqual(linesBeforeUpdate);
  await expect(app.getButton('Undo import')).toHaveCount(0);
});

test('an undo asks before it discards a check that was made after the import', async ({ app, page }) => {
  await app.openDevice(IMPORT_ROUTE, (runtime) => {
    const { store } = openTestProject({}, runtime);
    const rows = [1, 2].map((index) => ({
      location: { rowNumber: index },
      fields: createIoPoint(index),
      changeText: '',
    }));
    const plan = { type: 'io' as const, rows, usesDefaultKind: false, replacedResultCount: 0 };
    commitImport(
      store,
      runtime.services.files,
      { plan, errors: [], warnings: [], skippedRows: [], tagDescriptions: [] },
      'list.csv',
    );
    store.commitTransaction(
      createStatusTransaction(store.context, store.getState().ioPoints.slice(0, 1), 'checked', '') ?? {},
    );
  });
  await app.pressButtons('Undo import');
  await expect(app.getText('You have checked or edited 1 point since')).toBeVisible();
  await inspectScreen(page, 'import-undo');
  await app.pressButtons('Keep my work, undo the rest');
  expect(await exportCsvLines(app)).toEqual([expect.stringMatching(/^PE_1,.*,Checked,/)]);
});

test('the descriptions of a Studio 5000 export appear in the Tag Browser and its search', async ({ app }) => {
  await app.openProject(IMPORT_ROUTE, { fields: { useSimulator: true } });
  await chooseImportFile(
    app,
    createTextFile(
      'Line3.L5X',
      '<?xml version="1.0"?>',
      '<RSLogix5000Content><Controller><Tags>',
      '<Tag Name="Tank_Level" DataType="REAL"><Description><![CDATA[Syrup vessel contents]]></Description></Tag>',
      '</Tags></Controller></RSLogix5000Content>',
    ),
  );
  await expect(app.getText('No wired I/O points found')).toBeVisible();
  await app.pressButtons('Import 1 description', 'Open Tag Browser');
  await app.connect();
  await app.getField(/Search/).fill('syrup vessel');
  await expect(app.getText('Tank_Level')).toBeVisible();
  await expect(app.getText(/Syrup vessel contents/)).toBeVisible();
});
