import { publishPoolCatalog } from './pools/poolStore';

publishPoolCatalog().then(
  (poolCount) => console.log(`The published list has ${poolCount} pools.`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
