import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../services/ServicesContext';
import {useScanCalendarMutation} from '../../state/importApi';
import type {ScanProgress, ScanRequest} from '../../state/scanCalendar';

interface CalendarScan {
  start(
    request: Pick<ScanRequest, 'yearsBack' | 'includeReviewed'>,
  ): Promise<void>;
  cancel(): void;
  /** The system's permission prompt is up. */
  isAsking: boolean;
  isDenied: boolean;
  /** Only while it runs. */
  progress?: ScanProgress;
  /** How many events the last scan read, if it found nothing. */
  fruitlessEventCount?: number;
  error?: string;
}

export function useCalendarScan(): CalendarScan {
  const navigation = useNavigation();
  const {calendar, lifecycle} = useServices();
  const [scanCalendar, {data, error, isLoading, reset}] =
    useScanCalendarMutation();
  const [progress, setProgress] = useState<ScanProgress>();
  const [isDenied, setIsDenied] = useState(false);
  const running = useRef<AbortController>(null);

  // Checked again on coming back from system settings.
  useEffect(() => {
    const checkAccess = (): Promise<void> =>
      calendar.isAccessDenied().then(setIsDenied);
    checkAccess();
    return lifecycle.onForeground(checkAccess);
  }, [calendar, lifecycle]);

  useEffect(() => () => running.current?.abort(), []);

  return {
    async start(request) {
      running.current = new AbortController();
      const {signal} = running.current;
      setProgress(undefined);
      const {data: result} = await scanCalendar({
        ...request,
        signal,
        onProgress: setProgress,
      });
      if (signal.aborted) {
        return;
      }
      setIsDenied(result?.status === 'denied');
      if (result?.status === 'done' && result.batch.candidates.length > 0) {
        navigation.navigate('ImportReview', {batch: result.batch});
      }
    },
    cancel() {
      running.current?.abort();
      reset();
    },
    isAsking: isLoading && !progress,
    isDenied,
    progress: isLoading ? progress : undefined,
    fruitlessEventCount:
      data?.status === 'done' && data.batch.candidates.length === 0
        ? data.eventCount
        : undefined,
    error: error?.message,
  };
}
