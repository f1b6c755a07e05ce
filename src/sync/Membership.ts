import {REFUSALS} from '../../protocol/refusals';
import {Refusal} from '../domain/Refusal';
import type {SyncServices} from '../services/sync';
import type {Diary} from '../storage/Diary';
import {stageLoosePhotos, sweepPhotos} from '../storage/photos';
import {stageSettings} from '../storage/settings';
import {readLink, stageFreshLink, stageUnlink} from '../storage/sync/link';
import {readRestorablePhotoIds} from '../storage/sync/photoStates';
import {credentialsSchema, type Credentials} from './credentials';
import {keysFrom} from './recoveryCode';
import {SyncClient} from './SyncClient';
import {isRefusedAs, SyncProblem} from './SyncProblem';

/** This device's place in a synced diary: how it gains its credentials, and gives them up. */
export class Membership {
  private readonly diary: Diary;
  private readonly services: SyncServices;

  constructor(diary: Diary, services: SyncServices) {
    this.diary = diary;
    this.services = services;
  }

  /** The database decides: on iOS the keychain outlives the app, and a new install must not sync unasked. */
  async isLinked(): Promise<boolean> {
    return (await readLink(this.diary.db)) !== null;
  }

  async credentials(): Promise<Credentials> {
    const secret = await this.services.secretStore.read().catch(() => {
      throw new SyncProblem('keychainTrouble');
    });
    try {
      return credentialsSchema.parse(JSON.parse(secret ?? ''));
    } catch {
      throw new SyncProblem('noKeys');
    }
  }

  /** Joins the code's identity, and makes it if the server has none. */
  async create(recoveryCode: string): Promise<void> {
    const token = await this.client().createIdentity(
      keysFrom(recoveryCode).joinSecret,
    );
    await this.link({recoveryCode, token});
  }

  async join(recoveryCode: string): Promise<void> {
    const token = await this.requestToken(recoveryCode);
    if (token === null) {
      throw new Refusal('missing', REFUSALS.unknownCode.message);
    }
    await this.link({recoveryCode, token});
  }

  async leave(): Promise<void> {
    if (await this.isLinked()) {
      try {
        await this.client((await this.credentials()).token).removeDevice();
      } catch {
        // Leaving works offline too. The token's only copy is about to go.
      }
    }
    await this.unlink();
  }

  /** Rejects, and stays linked, unless the server's copy is known to be gone. */
  async eraseCloudCopy(): Promise<void> {
    if (await this.isLinked()) {
      // A new token, since a server restored from backup may have the diary and not know the old one.
      const token = await this.requestToken(
        (await this.credentials()).recoveryCode,
      );
      if (token !== null) {
        await this.client(token).removeIdentity();
      }
    }
    await this.unlink();
  }

  private client(token?: string): SyncClient {
    return new SyncClient({...this.services, token});
  }

  /** Null if the server has no identity for the code. */
  private async requestToken(recoveryCode: string): Promise<string | null> {
    try {
      return await this.client().addDevice(keysFrom(recoveryCode).joinSecret);
    } catch (error) {
      if (isRefusedAs(REFUSALS.unknownCode, error)) {
        return null;
      }
      throw error;
    }
  }

  private async link(credentials: Credentials): Promise<void> {
    await this.services.secretStore.write(JSON.stringify(credentials));
    await this.diary.write(change => {
      stageFreshLink(change);
      stageSettings(change, {syncEnabled: true});
    });
  }

  private async unlink(): Promise<void> {
    const photoIds = await this.diary.write(async change => {
      const ids = await readRestorablePhotoIds(change.db);
      stageLoosePhotos(change, ids);
      stageUnlink(change);
      stageSettings(change, {syncEnabled: false});
      return ids;
    });
    await this.services.secretStore.clear();
    await sweepPhotos(this.diary, photoIds);
  }
}
