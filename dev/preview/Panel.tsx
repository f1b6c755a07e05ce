import {xor} from 'es-toolkit/array';
import {useState, type ReactNode} from 'react';
import type {Tier} from '../../src/domain/access';
import {PERMISSIONS, readConditions, type Conditions} from './conditions';
import {OutsideTheApp} from './OutsideTheApp';
import type {PreviewPhone} from './PreviewPhone';

const TIERS: Tier[] = ['free', 'trial', 'subscriber'];

/** For work done behind the app's back. The address loses `?sample`, which would undo it. */
async function restartAfter(work: Promise<void>): Promise<void> {
  await work;
  window.parent.location.assign(location.pathname);
}

export function Panel({phone}: {phone: PreviewPhone}): ReactNode {
  const [conditions, setConditions] = useState(readConditions);
  const {moment, isOffline, denied} = conditions;

  const change = (changes: Partial<Conditions>): void => {
    setConditions({...conditions, ...changes});
    phone.setConditions({...conditions, ...changes});
  };

  return (
    <>
      <h1>Loud Years preview</h1>
      <fieldset>
        <legend>Diary</legend>
        <button onClick={() => restartAfter(phone.loadSample())}>
          Load the sample diary
        </button>
        <button onClick={() => restartAfter(phone.erase())}>
          Erase everything
        </button>
      </fieldset>
      <fieldset>
        <legend>Tier</legend>
        {TIERS.map(tier => (
          <button key={tier} onClick={() => restartAfter(phone.setTier(tier))}>
            Switch to {tier}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Clock</legend>
        <input
          type="datetime-local"
          aria-label="Date and time"
          value={moment}
          onChange={event => change({moment: event.target.value})}
        />
        <button disabled={!moment} onClick={() => change({moment: ''})}>
          Use the real time
        </button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <label>
          <input
            type="checkbox"
            checked={isOffline}
            onChange={() => change({isOffline: !isOffline})}
          />{' '}
          Offline
        </label>
        {PERMISSIONS.map(permission => (
          <label key={permission}>
            <input
              type="checkbox"
              checked={denied.includes(permission)}
              onChange={() => change({denied: xor(denied, [permission])})}
            />{' '}
            Deny {permission}
          </label>
        ))}
        <button onClick={() => phone.receiveFile()}>
          Share a file to the app
        </button>
      </fieldset>
      <OutsideTheApp phone={phone} />
    </>
  );
}
