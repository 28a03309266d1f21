import { formatMessages, listFields, previewFile } from '@ferrule/dev/testing/previewFile';

const TAG_CSV = `remark|"CSV-Import-Export"
0.3
TYPE|SCOPE|NAME|DESCRIPTION|DATATYPE|SPECIFIER|ATTRIBUTES
TAG||Rack:2:I|""|"AB:1756_DO:I:0"|""|""
TAG||Level|"Tank$N0-20$Q, 5$00B0, $$1, 3$" $'a$'"|"REAL"|""|""
ALIAS||Card|""|""|"Rack:1:I"|""
COMMENT||Card|"Door  closed"||"CARD.PT00"
COMMENT||Card|"Start button"||"Card.PT01"
COMMENT||Card|"Wire break"||"Card.PT01.FAULT"
COMMENT||Rack:2:I|"Echo"||"Rack:2:I.DATA.0"
ALIAS||Loop_A|""|""|"Loop_B"|""
ALIAS||Loop_B|""|""|"Loop_A"|""
ALIAS|Main|Start|"Programmer note"|""|"Card.Pt01.Data"|""
ALIAS|Valve:AOI|Hidden|"Parameter"|""|"Rack:1:I.Pt02.Data"|""
ALIS||Typo|""|""|"Rack:1:I.Pt03.Data"|""
TYPE|SCOPE|ROUTINE|COMMENT|OWNING_ELEMENT|LOCATION
RCOMMENT|Main|Run|"Rung text"|"OTE(A)"|"0"`;

const L5X = `<?xml version="1.0"?>
<RSLogix5000Content><Controller>
<Modules><Module CatalogNumber="1756-OB16" ParentModule="Rack"><Ports><Port Address="4" Type="ICP" Upstream="true"/></Ports>
<Communications><Connections><Connection>
<InputTag><Comments><Comment Operand=".DATA.1">Echo</Comment></Comments></InputTag>
<OutputTag><Comments><Comment Operand=".DATA.1"><![CDATA[Horn <Data> text]]></Comment></Comments></OutputTag>
</Connection></Connections></Communications></Module></Modules>
<Tags><Tag Name="Text"><Data Format="String">
<![CDATA['</Data>']]>
</Data></Tag>
<Tag Name="Level"><AlarmConditions><AlarmCondition Name="Low" Input="." Expression="&lt;" Limit="5" Severity="300"/></AlarmConditions></Tag>
<Tag Name="Hot"><Data Format="Alarm"><AlarmAnalogParameters HEnabled="true" HLimit="80.0" HSeverity="750" LEnabled="false" LLimit="0.0" Deadband="2.0"/></Data></Tag></Tags>
<Programs><Program Name="Main"><Tags>
<Tag Name="Flow" AliasFor="Rack:5:I.Ch00.Data"><Description><LocalizedDescription Lang="en">
<![CDATA[Water
flow]]></LocalizedDescription></Description></Tag>
<Tag Name="Jam"><Data Format="Alarm"><AlarmDigitalParameters Severity="100"/>
<AlarmConfig><Messages><Message><Text>Bottle jam</Text></Message></Messages></AlarmConfig></Data></Tag>
</Tags></Program></Programs></Controller></RSLogix5000Content>`;

it.each([',', ';', '\t'])(
  'derives points and descriptions from a tag export separated by %j',
  async (delimiter) => {
    const { plan, errors, tagDescriptions } = await previewFile('io', TAG_CSV.replaceAll('|', delimiter));
    expect(listFields(plan.rows)).toMatchObject([
      { tag: 'CARD.PT00.Data', address: 'Rack:1:I.PT00.Data', kind: 'DI', description: 'Door closed' },
      { tag: 'Program:Main.Start', address: 'Rack:1:I.Pt01.Data', description: 'Start button' },
    ]);
    expect(formatMessages(errors)).toEqual(['15: The record type “ALIS” is not TAG, ALIAS or COMMENT.']);
    expect(tagDescriptions).toContainEqual({
      id: 'level',
      path: 'Level',
      description: `Tank 0-20", 5°, $1, 3" 'a'`,
    });
    expect(tagDescriptions.map(({ description }) => description)).not.toContain('Parameter');
  },
);

it('says which list a tag export belongs to', async () => {
  await expect(previewFile('faults', TAG_CSV)).rejects.toThrow('Import it as: I/O list.');
});

it('derives points from L5X with their line numbers', async () => {
  expect((await previewFile('io', L5X)).plan.rows).toMatchObject([
    {
      location: { rowNumber: 6 },
      fields: { tag: 'Rack:4:O.DATA.1', kind: 'DO', description: 'Horn <Data> text' },
    },
    {
      location: { rowNumber: 14 },
      fields: { tag: 'Program:Main.Flow', kind: 'AI', description: 'Water flow' },
    },
  ]);
});

it('reads the alarms of L5X', async () => {
  expect(listFields((await previewFile('faults', L5X)).plan.rows)).toEqual([
    { tagPath: 'Level', kind: 'analog', l: 5, deadband: 0, text: 'Low', severity: 'warning' },
    { tagPath: 'Hot.In', kind: 'analog', h: 80, deadband: 2, text: 'Hot', severity: 'fault' },
    {
      tagPath: 'Program:Main.Jam.InAlarm',
      kind: 'digital',
      trigger: 1,
      deadband: 0,
      text: 'Bottle jam',
      severity: 'info',
    },
  ]);
});
