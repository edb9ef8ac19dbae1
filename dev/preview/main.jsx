import {createRoot} from 'react-dom/client';
import '../../global.css';
import {ControlPanel} from './ControlPanel';
import {createPreviewSession} from './createPreviewSession';
import {Phone} from './Phone';
import './preview.css';

createPreviewSession().then(session => {
  // The screenshot script and the browser tests drive the fakes through this.
  window.previewSession = session;
  createRoot(document.getElementById('root')).render(
    <>
      <Phone session={session} />
      <ControlPanel session={session} />
    </>,
  );
});
