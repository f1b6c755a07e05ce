import {createContext} from 'react';

/** True inside a `PinnedBar`, where anything that grows takes its room from the page. */
export const IsPinned = createContext(false);
