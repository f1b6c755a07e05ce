// The entry point of debug builds: the real adapters, with a pretend store and the sample diary.
import 'expo';
import {useEffect, useState, type ReactNode} from 'react';
import {AppRegistry, DevSettings} from 'react-native';
import {App} from '../App';
import {name} from '../app.json';
import {createPhoneServices} from '../src/adapters/phoneServices';
import {Diary} from '../src/storage/Diary';
import {readSettings, saveSettings} from '../src/storage/settings';
import {FakeBilling} from '../test/fakes/FakeBilling';
import {loadSample} from './sample/loadSample';

const phoneServices = createPhoneServices();
const billing = new FakeBilling(phoneServices.network);
const services = {...phoneServices, billing};

async function prepareDiary(): Promise<void> {
  const diary = await Diary.open(services);
  await loadSample(diary);
  billing.isSubscriber = (await readSettings(diary)).isSubscriber;

  DevSettings.addMenuItem('Return to the free tier', async () => {
    await saveSettings(diary, {isSubscriber: false, trialEndsAt: null});
    DevSettings.reload();
  });
}

function DebugApp(): ReactNode {
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => {
    prepareDiary().finally(() => setIsPrepared(true));
  }, []);
  return isPrepared && <App services={services} />;
}

AppRegistry.registerComponent(name, () => DebugApp);
