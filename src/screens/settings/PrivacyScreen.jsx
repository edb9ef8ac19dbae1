import {TopicListScreen} from './components/TopicListScreen';

const ICON_BY_TOPIC = {
  data: 'shield',
  usage: 'apps',
  purchase: 'payment',
  sun: 'sun',
  design: 'font',
};

export function PrivacyScreen() {
  return <TopicListScreen keyPrefix="privacy" iconByTopic={ICON_BY_TOPIC} />;
}
