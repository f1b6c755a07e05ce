// The entry point of the browser preview. It hands stand-ins to the same App that a phone runs.
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {Diary} from '../src/storage/Diary';
import {Desk, findPanelElement, hasRoomForDesk} from './preview/Desk';
import {drawStagePhoto} from './preview/drawStagePhoto';
import {enlargeText} from './preview/enlargeText';
import {Panel} from './preview/Panel';
import {PreviewPhone} from './preview/PreviewPhone';
import {loadAwkwardDiary} from './sample/awkwardDiaries';

const root = createRoot(document.getElementById('root') as HTMLElement);

if (hasRoomForDesk()) {
  root.render(<Desk />);
} else {
  const phone = await PreviewPhone.switchOn();
  const query = new URLSearchParams(location.search);
  const sample = query.get('sample');
  const awkwardDiary = query.get('diary');
  if (awkwardDiary !== null) {
    await loadAwkwardDiary(
      await Diary.open(phone.services),
      awkwardDiary,
      drawStagePhoto,
    );
    await phone.setTier('subscriber');
  }
  if (sample !== null) {
    await phone.loadSample();
    await phone.setTier(sample === 'free' ? 'free' : 'subscriber');
  }
  const textScale = localStorage.getItem('textScale');
  if (textScale !== null) {
    enlargeText(Number(textScale));
  }
  root.render(<App services={phone.services} />);

  const panelElement = findPanelElement();
  if (panelElement) {
    createRoot(panelElement).render(<Panel phone={phone} />);
  }
}
