import { createWorkbook } from '@ferrule/dev/testing/createWorkbook';
import { formatMessages, listFields, previewFile } from '@ferrule/dev/testing/previewFile';
import fc from 'fast-check';

import { parseCellNumber } from '../table/parseCellNumber';

async function readFaults(content: string | Uint8Array) {
  return listFields((await previewFile('faults', content)).plan.rows);
}

describe('fault lists', () => {
  it.each([
    ['Tag,Message\nA,Jam', { kind: 'digital', trigger: 1, severity: 'fault', deadband: 0 }],
    [
      'Tag,Text,Trigger,Priority\n{[PLC]A.1},Jam,FALSE,Medium',
      { tagPath: 'A.1', trigger: 0, severity: 'warning' },
    ],
    [
      'Name;Alarm text [en-US];Class;Trigger tag;Trigger bit;Priority\nN1;Jam;Warnings;W;3;0',
      { tagPath: 'W.3', text: 'Jam', severity: 'warning', trigger: 1 },
    ],
    [
      'Variable;Meldetext;Typ;UGW;OGW;Hysterese\nA;Füllstand;Warnung;-0,5;1.200;2 %',
      { kind: 'analog', l: -0.5, h: 1200, deadband: 2, severity: 'warning' },
    ],
    [
      'Tag,Text,High High Limit,High Limit,Low Alarm (bar),LoLo\nA,Level,4,3,2,1',
      { hh: 4, h: 3, l: 2, ll: 1 },
    ],
    ['Tag,Text,Range Low,Range High,H\nA,Level,0,100,1.250', { h: 1.25 }],
  ])('reads %j', async (content, expected) => {
    const faults = await readFaults(content);
    expect(faults).toMatchObject([expected]);
    expect(faults[0]?.l).toBe('l' in expected ? expected.l : undefined);
  });

  it.each([
    [
      [1, 2, 3],
      ['fault', 'warning', 'info'],
    ],
    [
      [1, 500, 501],
      ['info', 'warning', 'fault'],
    ],
  ])('converts the priorities %j', async (priorities, severities) => {
    const faults = await readFaults(
      `Tag,Text,Priority\n${priorities.map((priority) => `A${priority},Jam,${priority}`).join('\n')}`,
    );
    expect(faults.map(({ severity }) => severity)).toEqual(severities);
  });

  it('uses the exact value of a formatted cell', async () => {
    const workbook = createWorkbook({
      List: [
        ['Tag', 'Text', 'L', 'H', 'HH'],
        [
          'A',
          'Level',
          { t: 'n', v: 3.456, z: '0.0' },
          { t: 'n', v: 0.57, z: '0%' },
          { t: 'n', v: 1200, z: '#,##0' },
        ],
      ],
    });
    expect(await readFaults(workbook)).toMatchObject([{ l: 3.456, h: 57, hh: 1200 }]);
  });

  it('lists invalid rows', async () => {
    const { plan, errors } = await previewFile(
      'faults',
      'Tag;Text;Kind;L;H\nA;;;;\nB;x;;9;5\nC;x;;;1.200\nD;x;;;about 5\nE;x;AI;;',
    );
    expect(plan.rows).toEqual([]);
    expect(formatMessages(errors)).toEqual([
      '2: Text is missing.',
      expect.stringMatching(/^3: .*must be above/),
      expect.stringMatching(/^4: H “1.200” could have a decimal or a thousands separator/),
      '5: H “about 5” is not a number.',
      expect.stringMatching(/^6: .*no limit/),
    ]);
  });

  it('updates the definition with the same trigger where a tag has several', async () => {
    const stored = await readFaults('Tag,Text,Trigger\nState,Jam,3\nState,Empty,4');
    const alarmDefinitions = stored.map((fields) => ({ ...fields, id: fields.text }));
    const { plan } = await previewFile('faults', 'Tag,Text,Trigger\nstate,No bottles,4\nState,Full,5', {
      alarmDefinitions,
    });
    expect(plan.rows).toMatchObject([
      { existingId: 'Empty', changeText: 'Text: Empty → No bottles' },
      { existingId: undefined },
    ]);
  });

  it('parses numbers as each locale formats them', () =>
    fc.assert(
      fc.property(
        fc.integer(),
        fc.constantFrom(1, 10, 1000),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
        (integer, divisor, locale) => {
          const separator = (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
          expect(parseCellNumber((integer / divisor).toLocaleString(locale), () => separator)).toBe(
            integer / divisor,
          );
        },
      ),
    ));
});

describe('alarm XML', () => {
  it('reads FactoryTalk value and bit triggers, and lists expressions by line', async () => {
    const { plan, errors } = await previewFile(
      'faults',
      `<alarms><alarm><triggers>
        <trigger id="T1" type="value" exp="{::[PLC]Program:Main.State}"/><trigger id="T2" type="bit" exp="{[PLC]Word[2]}"/>
        <trigger id="T3" type="value" exp="{[PLC]A} AND {[PLC]B}"/></triggers><messages>
        <message trigger="#T1" trigger-value="7" text="Jam &amp; stop"/>
        <message trigger="#T2" trigger-value="4" text="Door"/>
        <message trigger="#T3" trigger-value="1" text="Both"/>
      </messages></alarm></alarms>`,
    );
    expect(listFields(plan.rows)).toMatchObject([
      { tagPath: 'Program:Main.State', trigger: 7, text: 'Jam & stop' },
      { tagPath: 'Word[2].3', trigger: 1 },
    ]);
    expect(formatMessages(errors)).toEqual([expect.stringMatching(/^6: .*is an expression/)]);
  });

  it('reads Logix conditions', async () => {
    const { plan, errors } = await previewFile(
      'faults',
      `<AlarmCollection>
        <Alarm Name="Air_Lost" Input="Air_OK" Expression="= 0" Severity="250"><Message/></Alarm>
        <Alarm Name="B" Input="Level" ConditionType="HIHI" Expression="&gt;=" Limit="1.125" Deadband="0.5" Severity="900"><Message>Full</Message></Alarm>
        <Alarm Name="C" Input="Level" Expression="&lt;" TargetTag="Setpoint" Limit="0"/>
      </AlarmCollection>`,
    );
    expect(listFields(plan.rows)).toMatchObject([
      { tagPath: 'Air_OK', trigger: 0, text: 'Air_Lost', severity: 'info' },
      { kind: 'analog', hh: 1.125, deadband: 0.5, text: 'Full', severity: 'fault' },
    ]);
    expect(errors).toMatchObject([{ rowNumber: 4 }]);
  });
});
