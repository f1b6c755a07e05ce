import type {ReactNode} from 'react';

const PANEL_ID = 'panel';
const LEAST_DESK_WIDTH = 760;

/** A narrow window is taken to be the phone itself. So is the desk's frame, which loads this page again. */
export function hasRoomForDesk(): boolean {
  return window.innerWidth >= LEAST_DESK_WIDTH;
}

/** Where the page in the frame draws its panel. Null when there is no desk around it. */
export function findPanelElement(): HTMLElement | null {
  return window.parent.document.getElementById(PANEL_ID);
}

/** The frame gives the app a window of its own, so that it measures a phone's screen and not the browser's. */
export function Desk(): ReactNode {
  return (
    <main className="desk">
      <iframe title="Phone" src={location.href} />
      <aside id={PANEL_ID} />
    </main>
  );
}
