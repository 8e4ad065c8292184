import { program } from 'commander';
import { readPoolFile, type PoolFileOptions } from './pools/readPoolFile';

interface ImportOptions extends PoolFileOptions {
  credit?: string;
  dryRun?: boolean;
}

async function importPools(filePath: string, options: ImportOptions): Promise<void> {
  const { pools, privateCount, unnamedCount, duplicateCount } = readPoolFile(filePath, options);
  console.error(
    `Read ${pools.length} pools. Skipped ${privateCount} private, ${unnamedCount} unnamed and ${duplicateCount} duplicate.`,
  );
  if (options.dryRun) {
    console.log(JSON.stringify(pools, null, 2));
    return;
  }
  // Loaded here so that a dry run does not initialise Firebase.
  const { publishPoolCatalog, savePools } = await import('./pools/poolStore');
  await savePools(pools, options.credit);
  console.error(`Imported ${pools.length} pools. The published list has ${await publishPoolCatalog()}.`);
}

program
  .name('npm run pools:import --')
  .description('Imports public pools into Firestore and publishes them to the app.')
  .argument('<file>', 'a .geojson or .json file, or a CSV file')
  .option('--dry-run', 'print the pools as a JSON array and write nothing')
  .option('--name-column <column>', 'the column or property with the name')
  .option('--address-column <columns>', 'the address column, or several separated by commas')
  .option('--lat-column <column>', 'the column with the latitude in WGS 84 degrees')
  .option('--lng-column <column>', 'the column with the longitude in WGS 84 degrees')
  .option('--encoding <label>', 'the text encoding, such as iso-8859-1', 'utf-8')
  .option('--credit <text>', 'the publisher and licence, which the app lists under the map')
  .action(importPools)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
