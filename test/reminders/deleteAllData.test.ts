import {settingsApi} from '../../src/state/settingsApi';
import {TODAY} from '../diary';
import {GIG, runApp} from './phone';

const OUTSIDE_THE_APP = {
  notifications: phone => phone.scheduler.all(),
  'live status': phone => phone.liveActivity.content,
  widgets: phone => phone.widgets.content,
};

test.each(Object.keys(OUTSIDE_THE_APP))(
  'deleting all data clears the %s',
  async place => {
    const phone = await runApp({
      shows: [{...GIG, date: TODAY, doorsTime: '17:00'}],
    });
    const content = () => JSON.stringify(OUTSIDE_THE_APP[place](phone));
    expect(content()).toContain(GIG.artist);

    await phone.after(() =>
      phone.store.dispatch(
        settingsApi.endpoints.deleteAllData.initiate('device'),
      ),
    );

    expect(content()).not.toContain(GIG.artist);
  },
);
