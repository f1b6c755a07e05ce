import {Voltra, type LiveActivityVariants} from '@use-voltra/ios';
import {compact} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import type {Countdown, LiveStatus} from '../../services/reminders';
import {PALETTES} from '../../theme/colors';
import {space} from '../../theme/metrics';
import {escapeMarkdown} from './escapeMarkdown';

const {page, text, secondary, gold} = PALETTES.dark;

/** Fixed times and the system's own timer, so the activity stays true while the app is closed. */
export function liveActivityViews(status: LiveStatus): LiveActivityVariants {
  const {countdown} = status;
  const ticket = (
    <Voltra.Symbol name="ticket.fill" size={18} tintColor={gold} />
  );
  const tonight = <Voltra.Text style={styles.overline}>TONIGHT</Voltra.Text>;
  const labelledTimer = countdown && (
    <Voltra.VStack alignment="trailing">
      <Voltra.Text style={styles.detail}>{countdown.label}</Voltra.Text>
      <Timer {...countdown} />
    </Voltra.VStack>
  );

  return {
    lockScreen: {
      activityBackgroundTint: page,
      content: (
        <Voltra.HStack spacing={space.md} style={styles.lockScreen}>
          <Voltra.VStack alignment="leading" spacing={space.xs}>
            {tonight}
            <Show {...status} />
          </Voltra.VStack>
          <Voltra.Spacer />
          {labelledTimer}
        </Voltra.HStack>
      ),
    },
    island: {
      keylineTint: gold,
      minimal: ticket,
      compact: {
        leading: ticket,
        trailing: countdown ? <Timer {...countdown} /> : tonight,
      },
      expanded: {
        leading: ticket,
        trailing: labelledTimer ?? tonight,
        bottom: <Show {...status} />,
      },
    },
  };
}

function Show({artist, times, place}: LiveStatus): ReactNode {
  return (
    <Voltra.VStack alignment="leading" spacing={2}>
      <Voltra.Text numberOfLines={1} style={styles.artist}>
        {escapeMarkdown(artist)}
      </Voltra.Text>
      {compact([times, place]).map(line => (
        <Voltra.Text key={line} numberOfLines={1} style={styles.detail}>
          {escapeMarkdown(line)}
        </Voltra.Text>
      ))}
    </Voltra.VStack>
  );
}

function Timer({to}: Countdown): ReactNode {
  return (
    <Voltra.Timer
      showHours
      endAtMs={to}
      textTemplates={JSON.stringify({completed: '✓'})}
      style={styles.timer}
    />
  );
}

const styles = {
  lockScreen: {padding: space.card},
  overline: {color: gold, fontSize: 11, fontWeight: '800'},
  artist: {color: text, fontSize: 20, fontWeight: '900'},
  detail: {color: secondary, fontSize: 14},
  // Without a width, the system's timer takes all the room that there is.
  timer: {
    width: 64,
    color: gold,
    fontSize: 15,
    fontWeight: '700',
    textAlign: 'right',
  },
} as const;
