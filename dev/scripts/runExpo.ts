import { spawnExpo } from './spawnExpo';

const [workspace = '', ...expoArguments] = process.argv.slice(2);
spawnExpo(workspace, expoArguments);
