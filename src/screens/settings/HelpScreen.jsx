import {TopicListScreen} from './components/TopicListScreen';

const ICON_BY_TOPIC = {
  growth: 'dot',
  screenTime: 'clock',
  grace: 'hourglass',
  opacity: 'eye',
  overlays: 'overlay',
};

export function HelpScreen() {
  return <TopicListScreen keyPrefix="help" iconByTopic={ICON_BY_TOPIC} />;
}
