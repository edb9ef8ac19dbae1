import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollContent} from '../../../components/ScrollContent';
import {TopicCard} from './TopicCard';

/** Shows the `title` and `body` of each topic under the translation key `keyPrefix`. */
export function TopicListScreen({keyPrefix, iconByTopic}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t(`${keyPrefix}.title`)} />
      <ScrollContent>
        {Object.entries(iconByTopic).map(([topic, icon]) => (
          <TopicCard
            key={topic}
            icon={icon}
            title={t(`${keyPrefix}.${topic}.title`)}
            body={t(`${keyPrefix}.${topic}.body`)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
