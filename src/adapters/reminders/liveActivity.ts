import {
  endAllLiveActivities,
  startLiveActivity,
  updateLiveActivity,
} from '@use-voltra/ios-client';
import {AppState} from 'react-native';
import type {LiveActivity} from '../../services/reminders';
import {liveActivityViews} from './liveActivityViews';

const ACTIVITY_NAME = 'tonight';

export const liveActivity: LiveActivity = {
  async show(status) {
    if (!status) {
      await endAllLiveActivities();
      return;
    }
    const views = liveActivityViews(status);
    // iOS draws the activity again once it is stale, which is when the timer can give way to a tick.
    const staleDate = status.countdown?.to ?? status.endsAt;

    // Starting ends the old activity first, and iOS refuses the new one from the background.
    if (AppState.currentState === 'background') {
      await updateLiveActivity(ACTIVITY_NAME, views, {staleDate});
    } else {
      await startLiveActivity(views, {
        activityName: ACTIVITY_NAME,
        deepLinkUrl: status.link,
        staleDate,
      });
    }
  },
};
