import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faCloudSun} from '@fortawesome/free-solid-svg-icons/faCloudSun';
import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {faNewspaper} from '@fortawesome/free-solid-svg-icons/faNewspaper';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faTrain} from '@fortawesome/free-solid-svg-icons/faTrain';

function createIconUri({icon: [width, height, , , path]}, color) {
  const glyph = `<svg x="12" y="12" width="24" height="24" viewBox="0 0 ${width} ${height}"><path fill="#fff" d="${path}"/></svg>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><rect width="48" height="48" rx="13" fill="${color}"/>${glyph}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function createApp(name, label, icon, color, isNavigation = false) {
  return {
    packageId: `com.example.${name}`,
    label,
    isNavigation,
    iconUri: createIconUri(icon, color),
  };
}

export const SAMPLE_APPS = [
  createApp('books', 'Books', faBookOpen, '#7C5CD6'),
  createApp('browser', 'Browser', faGlobe, '#2F7DE1'),
  createApp('cafe', 'Café Finder', faMugHot, '#9A6A44'),
  createApp('calendar', 'Calendar', faCalendar, '#D94A3D'),
  createApp('camera', 'Camera', faCamera, '#475569'),
  createApp('chat', 'Chat', faComment, '#0EA5A4'),
  createApp('mail', 'Mail', faEnvelope, '#D98A1F'),
  createApp('maps', 'Maps', faLocationDot, '#1F9D61', true),
  createApp('music', 'Music', faMusic, '#DB3F7B'),
  createApp('news', 'News', faNewspaper, '#334E8C'),
  createApp('transit', 'Transit', faTrain, '#0B7FAB', true),
  createApp('video', 'Video', faPlay, '#C8302F'),
  createApp('weather', 'Weather', faCloudSun, '#3AA0E8'),
];
