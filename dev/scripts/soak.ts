// npm run soak -- [HISTORIES] [FIRST_SEED]
import {randomInt} from 'node:crypto';
import {runHistory} from '../soak/runHistory';

async function main(): Promise<void> {
  const [count = 100, firstSeed = randomInt(1_000_000_000)] = process.argv
    .slice(2)
    .map(Number);
  if (![count, firstSeed].every(Number.isInteger) || count < 1) {
    console.error('Usage: npm run soak -- [HISTORIES] [FIRST_SEED]');
    process.exit(2);
  }

  let failures = 0;
  for (let seed = firstSeed; seed < firstSeed + count; seed += 1) {
    try {
      await runHistory(seed);
    } catch (error) {
      failures += 1;
      console.error(`Failed: npm run soak -- 1 ${seed}\n${error}`);
    }
  }
  console.log(
    `${count - failures} of ${count} histories from seed ${firstSeed} converged with nothing lost.`,
  );
  process.exitCode = failures > 0 ? 1 : 0;
}

main();
