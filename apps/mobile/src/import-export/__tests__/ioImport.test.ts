import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { createWorkbook } from '@ferrule/dev/testing/createWorkbook';
import { formatMessages, listFields, previewFile } from '@ferrule/dev/testing/previewFile';
import fc from 'fast-check';

async function readPoints(content: string | Uint8Array) {
  return listFields((await previewFile('io', content)).plan.rows);
}

describe('CSV as users save it', () => {
  const header = ['BMK', 'Funktion', 'Signaltyp', 'Klemme', 'Geprüft'];
  const records = [
    ['=A1+S2', 'Tür zu, 0,5 mm², 5 €', 'DE', '007', 'ja'],
    ['-Y1', 'Ventil 3"; auf\nzweite Zeile', 'Digitalausgang', '1-2', 'n.i.O.'],
  ];
  const encoders = [
    (text: string) => Buffer.from(text),
    (text: string) => Buffer.from(`\uFEFF${text}`),
    (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
    (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
    (text: string) => Buffer.from(text.replaceAll('€', '\x80'), 'latin1'),
  ];

  it('gives the same points and spreadsheet row numbers in every dialect', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({
          delimiter: fc.constantFrom(',', ';', '\t', '|'),
          lineBreak: fc.constantFrom('\n', '\r\n', '\r'),
          encodeText: fc.constantFrom(...encoders),
          titleRows: fc.subarray(['Anlage 3, Halle 2, Stand 1,5', '', 'Name: Rev. B']),
          hasSeparatorLine: fc.boolean(),
          isUpperCase: fc.boolean(),
          padding: fc.constantFrom('', ' '),
        }),
        async ({ delimiter, lineBreak, encodeText, titleRows, hasSeparatorLine, isUpperCase, padding }) => {
          const formatRow = (cells: string[]) =>
            cells
              .map((cell) =>
                /["\n]/.test(cell) || cell.includes(delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell,
              )
              .join(delimiter + padding);
          const headerLine = isUpperCase ? formatRow(header).toUpperCase() : formatRow(header);
          const lines = [...titleRows, ...records.flatMap((record) => [headerLine, '', formatRow(record)])];
          if (hasSeparatorLine) lines.unshift(`sep=${delimiter}`);
          const { plan, errors } = await previewFile('io', encodeText(lines.join(lineBreak)));
          expect(errors).toEqual([]);
          expect(listFields(plan.rows)).toMatchObject([
            { tag: '=A1+S2', description: records[0]?.[1], kind: 'DI', terminal: '007', status: 'checked' },
            { tag: '-Y1', description: records[1]?.[1], kind: 'DO', terminal: '1-2', status: 'problem' },
          ]);
          expect(plan.rows.map(({ location }) => location.rowNumber - titleRows.length)).toEqual([3, 6]);
        },
      ),
    ));

  it('accounts for every row as a point, an error or a skipped row', async () => {
    const lines = [
      'Tag,Description,Type',
      'Cabinet 1,,',
      'A,First,DI',
      ',No tag,',
      'B,Bus,MB',
      'a,Again,DI',
      'C,Left, right,DI',
      'D,#REF!,DI',
      '---,---,---',
      'Total,5,',
    ];
    const { plan, errors, skippedRows } = await previewFile('io', lines.join('\n'));
    expect(listFields(plan.rows)).toMatchObject([{ tag: 'A' }]);
    expect(formatMessages(errors)).toEqual([
      '4: Tag is missing.',
      '5: Kind “MB” is not wired I/O.',
      expect.stringMatching(/^6: .*duplicate of row 3/),
      expect.stringMatching(/^7: The row has more cells/),
      expect.stringMatching(/^8: .*formula without a result/),
    ]);
    expect(formatMessages(skippedRows)).toEqual(['2: Heading.', '9: Separator line.', '10: Total.']);
  });

  it('follows a repeated header that reorders the columns', async () => {
    expect(await readPoints('Tag,Terminal,Cable\nA,X1,W1\nCable,Tag,Terminal\nW2,B,X2')).toMatchObject([
      { tag: 'A', terminal: 'X1', cable: 'W1' },
      { tag: 'B', terminal: 'X2', cable: 'W2' },
    ]);
  });

  it('names a missing required column', async () => {
    await expect(previewFile('io', 'Description,Terminal\nPump,X1')).rejects.toThrow(
      'column “Tag” is missing',
    );
    await expect(previewFile('io', 'Tag description,Cable name\nPump,W1')).rejects.toThrow(
      'column “Tag” is missing',
    );
  });
});

describe('headers and values', () => {
  it.each([
    [
      'Tag No.,Desc.,Term.,Cable No,Sig. Type',
      'A,Pump,X1,W1,AO',
      { description: 'Pump', terminal: 'X1', cable: 'W1', kind: 'AO' },
    ],
    [
      'Signalname;Signalbeschreibung;Kabelnummer;Klemmen-Nr.',
      'A;Pumpe;W1;X1',
      { description: 'Pumpe', cable: 'W1', terminal: 'X1' },
    ],
    ['Tag Part 1,Tag,Cable type,Cable length,Checked by', 'P,A,LiYCY,12,X', { cable: '', status: 'open' }],
    ['Tag,I/O Type,Type', 'A,1756-IF8,AI(2 Wire)', { kind: 'AI' }],
    [
      'Name,Path,Data Type,Logical Address,Comment',
      'A,Default,Bool,%Q0.1,Lamp',
      { kind: 'DO', address: '%Q0.1', description: 'Lamp' },
    ],
    ['Tag,Description,Comment', 'A,Lamp,Loose', { description: 'Lamp', note: 'Loose' }],
    ['Input Tag,Signal', 'A,24VDC', {}],
    ['Tag,Type,I/O', 'A,Transmitter,AI', { kind: 'AI' }],
    ['Signal;Richtung', 'A;Ausgang', { kind: 'DO' }],
    ['BMK;Signal', 'A;AO', { kind: 'AO' }],
    ['Tag,Direction,Data type', 'A,Output,REAL', { kind: 'AO' }],
    ['Tag,Type,Direction', 'A,Analog,In', { kind: 'AI' }],
    [
      'Tag,Rack,Slot,Channel,Klemmleiste,Klemme',
      'A,0,4,07,-X3,12',
      { address: '0/4/07', terminal: '-X3:12' },
    ],
    ['tag,plantCode,status', 'A,=L3+C1,na', { plantCode: '=L3+C1', status: 'na' }],
    ['Tag,Checked', 'A,04.01.2027', { status: 'checked' }],
  ])('reads %s', async (header, row, expected) => {
    expect(await readPoints(`${header}\n${row}`)).toMatchObject([{ tag: 'A', ...expected }]);
  });

  it.each([
    ['Local:1:I.Data.3', 'DI'],
    ['Rack:2:O.Pt03.Data', 'DO'],
    ['Rack:I.Slot[2].Data.3', 'DI'],
    ['Local:3:I.Ch3Data', 'AI'],
    ['E 0.0', 'DI'],
    ['-A1:1 (A4.0)', 'DO'],
    ['PAW256', 'AO'],
    ['O:2/7', 'DO'],
    ['Local:1:I.Fault.3', undefined],
    ['%M0.0', undefined],
  ])('derives the kind of %s', async (address, kind) => {
    expect((await readPoints(`Tag,Address\nA,${address}`))[0]?.kind).toBe(kind);
  });
});

describe('workbooks', () => {
  it.each(['xlsx', 'biff8', 'ods', 'xlml'] as const)(
    'reads merged headers and cells in %s',
    async (bookType) => {
      const rows = [
        ['Line 3 wiring'],
        ['Area', 'Tag', 'Type', 'Cable', undefined, 'Terminal'],
        [undefined, undefined, undefined, 'Type', 'No.'],
        ['Hall', 'TT_1', 'AI', 'LiYCY', 'W1', 'X1:1'],
        [undefined, undefined, 'AI', 'LiYCY', 'W1', 'X1:2'],
        [undefined, 'Tür_2', 'DI', 'LiYY', 'W2', 'X1:3'],
      ];
      const mergedRanges = ['A2:A3', 'B2:B3', 'C2:C3', 'D2:E2', 'F2:F3', 'A4:A6', 'B4:B5'];
      const { plan, errors } = await previewFile(
        'io',
        createWorkbook({ List: rows }, { mergedRanges, bookType }),
      );
      expect(errors).toEqual([]);
      expect(listFields(plan.rows)).toMatchObject([
        { tag: 'TT_1', kind: 'AI', cable: 'W1', terminal: 'X1:1', plantCode: 'Hall' },
        { tag: 'Tür_2', kind: 'DI', cable: 'W2', terminal: 'X1:3', plantCode: 'Hall' },
      ]);
    },
  );

  it('reads an HTML table that was saved as XLS', async () => {
    const html =
      '<html><body><table><tr><th>Tag</th><th>Terminal</th></tr><tr><td>Tür</td><td>007</td></tr></table></body></html>';
    expect(await readPoints(html)).toMatchObject([{ tag: 'Tür', terminal: '007' }]);
  });

  it('reads every visible sheet of a split list, but not its cover', async () => {
    const header = ['Tag', 'Description', 'Terminal'];
    const workbook = createWorkbook(
      {
        Cover: [
          ['Project name', 'Line 3'],
          ['Plant', 'North'],
        ],
        DO: [header, ['A', 'Lamp', 'X1']],
        'Analog inputs': [header, ['B', 'Level', 'X2'], [undefined, 'Flow', 'X3']],
        Old: [header, ['C', 'Removed', 'X4']],
      },
      { hiddenSheetName: 'Old' },
    );
    const { plan, errors } = await previewFile('io', workbook);
    expect(listFields(plan.rows)).toMatchObject([
      { tag: 'A', kind: 'DO' },
      { tag: 'B', kind: 'AI' },
    ]);
    expect(errors).toMatchObject([{ sheetName: 'Analog inputs', rowNumber: 3 }]);
  });

  it('reads numeric, date and formula cells as the user typed them', async () => {
    const workbook = createWorkbook({
      List: [
        ['Tag', 'Terminal', 'Cable', 'Plant code'],
        [
          123456789012,
          { t: 'n', v: 7, z: '000' },
          { t: 'n', v: 1.1, z: '0.00' },
          { t: 'n', v: 0, f: 'A9+S2' },
        ],
        [
          { t: 's', v: 'B_1', f: 'X1&"_1"' },
          { t: 'n', v: 45293, z: 'm-d' },
        ],
      ],
    });
    const { plan, warnings } = await previewFile('io', workbook);
    expect(listFields(plan.rows)).toMatchObject([
      { tag: '123456789012', terminal: '007', cable: '1.10', plantCode: '=A9+S2' },
      { tag: 'B_1', terminal: '1-2' },
    ]);
    expect(formatMessages(warnings)).toEqual([
      expect.stringMatching(/^3: Terminal “1-2” is stored as a date/),
    ]);
  });
});

describe('duplicates of existing points', () => {
  const check = {
    at: '2027-01-05T10:00:00.000Z',
    checker: 'Shift A',
    source: 'manual' as const,
    observedValues: '',
  };
  const point = createIoPoint(1, { kind: 'AO', status: 'checked', note: 'Tightened', check });

  it('matches by tag and keeps what the file does not give', async () => {
    const { plan } = await previewFile('io', 'Tag,Terminal,Status,Note\npe_1,X9,,', { ioPoints: [point] });
    const { id, updatedAt, ...fields } = point;
    expect(plan.rows).toMatchObject([
      { existingId: id, changeText: 'Terminal: X1:2 → X9', fields: { ...fields, terminal: 'X9' } },
    ]);
  });

  it('drops the check record with a changed status, and counts that', async () => {
    const { plan } = await previewFile('io', 'Tag,Status\nPE_1,open', { ioPoints: [point] });
    expect(plan).toMatchObject({
      replacedResultCount: 1,
      rows: [{ fields: { status: 'open', check: undefined } }],
    });
  });

  it('matches by tag and address where a tag has several signals', async () => {
    const ioPoints = [1, 2].map((index) => createIoPoint(index, { tag: 'V1', address: `%I0.${index}` }));
    const { plan, errors } = await previewFile('io', 'Tag,Address,Kind\nV1,%I0.2,DI\nV1,%I0.3,DI\nV1,,DI', {
      ioPoints,
    });
    expect(plan.rows.map(({ existingId }) => existingId)).toEqual(['point-2', undefined]);
    expect(formatMessages(errors)).toEqual([expect.stringMatching(/^4: .*several signals/)]);
  });
});
