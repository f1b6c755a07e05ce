import {FakeReminderServices} from '../../test/fakes/FakeReminderServices';

export const browserReminderServices = new FakeReminderServices();
