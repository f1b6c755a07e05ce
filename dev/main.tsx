// The entry point of the browser preview. It hands stand-ins to the same App that a phone runs.
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {Desk, findPanelElement, hasRoomForDesk} from './preview/Desk';
import {Panel} from './preview/Panel';
import {PreviewPhone} from './preview/PreviewPhone';

const root = createRoot(document.getElementById('root') as HTMLElement);

if (hasRoomForDesk()) {
  root.render(<Desk />);
} else {
  const phone = await PreviewPhone.switchOn();
  const sample = new URLSearchParams(location.search).get('sample');
  if (sample !== null) {
    await phone.loadSample();
    await phone.setTier(sample === 'free' ? 'free' : 'subscriber');
  }
  root.render(<App services={phone.services} />);

  const panelElement = findPanelElement();
  if (panelElement) {
    createRoot(panelElement).render(<Panel phone={phone} />);
  }
}
