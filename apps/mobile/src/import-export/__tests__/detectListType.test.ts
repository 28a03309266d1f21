import { NULL_TASK_MONITOR } from '../../domain/common/task';
import { detectListType } from '../detectListType';
import { readImportFile } from '../read/readImportFile';

test.each([
  ['io', 'Tag,Description\nB1,Door'],
  ['io', 'Tag,Description,Priority\nB1,Door,1'],
  ['io', 'Tag,Description,Terminal,LL,L,H,HH\nLT1,Level,X1:1,1,2,3,4'],
  ['io', 'Tag,Type,Description,Low,High\nLT1,AI,Level,0,100'],
  ['faults', 'Tag,Text,Severity,L,H\nLT1,Level,Warning,5,95'],
  ['io', 'Oznaczenie,Zacisk\nB1,X1:1'],
  ['faults', 'Tag,Text,Severity,Kind,Trigger,H\nB1,Door open,Fault,Digital,1,'],
  ['faults', '<AlarmCollection></AlarmCollection>'],
  ['schema', 'Name,Type,IP,Ports,Location\nS1,switch,192.0.2.2,8,Hall'],
  ['schema', '[Blocks]\nName\nS1\nS2\n[Links]\nFrom block,To block\nS1,S2'],
])('detects %s in %j', async (expectedType, text) => {
  const bytes = new TextEncoder().encode(text);
  const file = { name: 'list', byteSize: bytes.length, readBytes: () => new Uint8Array(bytes) };
  expect(detectListType(await readImportFile(file, NULL_TASK_MONITOR))).toBe(expectedType);
});
