/** Serves the two oak masters, with an optional fault, in place of the Django server. */
import { exitWithError } from './environment';
import { FAULTS, startLibraryStandIn } from './library-stand-in';
import { readLibraryRecords } from '../scripts/library/read-library';

const PORT = 8010;
const MASTER_IDS = ['eu-oak-upper-danube', 'eu-oak-baltic-maritime'];

const fault =
  FAULTS.find((name) => name === (process.argv[2] ?? 'none')) ??
  exitWithError(`Usage: npm run library-stand-in -- [${FAULTS.join('|')}]`);

const records = readLibraryRecords()
  .filter(({ id }) => MASTER_IDS.includes(id))
  .map((record, index) => ({ ...record, version: index + 1 }));

void startLibraryStandIn(records, PORT).then((standIn) => {
  standIn.fault = fault;
  console.log(`Set EXPO_PUBLIC_LIBRARY_URL=${standIn.address} (fault: ${fault})`);
});
