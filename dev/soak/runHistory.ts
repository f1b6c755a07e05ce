import {range} from 'es-toolkit/math';
import {MemoryServer} from '../../test/fakes/server/MemoryServer';
import {
  answerWith,
  loseReply,
  offline,
  type Interference,
} from '../../test/fakes/sync';
import {Dice} from '../sample/Dice';
import {checkConverged, checkNothingLost} from './checks';
import {Ledger} from './Ledger';
import {
  moveClock,
  openSoakDevice,
  relaunch,
  type SoakDevice,
} from './SoakDevice';
import {actAsUser} from './userActions';

const STEPS = 80;
const CLOCK_ERRORS_IN_DAYS = [0, 0, 0.001, -3650, 3650];
const ROUTES = [
  'POST /sync/push',
  'GET /sync/pull',
  'PUT /media',
  'GET /media',
  'DELETE /media',
];

/** Three devices live through one seeded history. Rejects unless they then agree and have lost nothing. */
export async function runHistory(seed: number): Promise<void> {
  const dice = new Dice(seed);
  const ledger = new Ledger();
  const server = new MemoryServer();

  const first = await openSoakDevice(server, dice);
  await first.sync.switchOn();
  const join = async (): Promise<SoakDevice> => {
    const device = await openSoakDevice(server, dice);
    await device.sync.join((await first.sync.recoveryCode()) ?? '');
    return device;
  };
  const devices = [first, await join(), await join()];
  devices.forEach(device => moveClock(device, dice.pick(CLOCK_ERRORS_IN_DAYS)));

  const syncThroughTrouble = async (device: SoakDevice): Promise<void> => {
    const other = dice.pick(devices.filter(each => each !== device));
    const troubles: Interference[] = [
      deliver => deliver(),
      offline,
      loseReply,
      answerWith(503),
      deliver => actAsUser({diary: device.diary, dice, ledger}).then(deliver),
      deliver => other.sync.syncNow().then(deliver),
    ];
    device.connection.once(dice.favourite(ROUTES), dice.pick(troubles));
    await device.sync.syncNow();
    device.connection.interference = null;
  };

  const backups = [server.backUp()];
  // Often early, since a restore makes every device offer everything again, which would hide a faulty outbox.
  const certainRestoreStep = dice.favourite(range(10, STEPS));
  for (let step = 1; step <= STEPS; step += 1) {
    const device = dice.pick(devices);
    moveClock(device, dice.between(-1, 3) / 100);

    if (step === certainRestoreStep || dice.chance(1)) {
      dice.pick(backups)();
    } else if (dice.chance(5)) {
      backups.push(server.backUp());
    } else if (dice.chance(3)) {
      relaunch(device);
    } else if (dice.between(1, 200) === 1) {
      moveClock(device, 31);
      ledger.hasMonthPassed = true;
    } else if (dice.chance(40)) {
      await syncThroughTrouble(device);
    } else {
      await actAsUser({diary: device.diary, dice, ledger});
    }
  }

  for (const device of [...devices, ...devices, ...devices]) {
    relaunch(device);
    await device.sync.syncNow();
  }
  // A new phone shows that the server, too, holds everything.
  const witness = await join();
  await witness.sync.syncNow();
  await checkConverged(devices, witness);
  await checkNothingLost(witness, ledger);
}
