import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {useServices} from '../../context/ServicesContext';
import {TilePreview, WidgetPreview} from './components/ShortcutPreviews';
import {TopicCard} from './components/TopicCard';

// Android can decline without showing its prompt, so a declined request gets the instruction too.
const NOTICE_BY_OUTCOME = {
  added: {textKey: 'added', icon: 'check', color: 'success'},
  requested: {textKey: 'requested', icon: 'info', color: 'textMuted'},
  declined: {textKey: 'instruction', icon: 'info', color: 'textMuted'},
  unsupported: {textKey: 'instruction', icon: 'info', color: 'primary'},
};

function ShortcutCard({name, icon, requestAdd, children}) {
  const {t} = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const notice = NOTICE_BY_OUTCOME[outcome];
  return (
    <TopicCard icon={icon} title={t(`shortcuts.${name}.title`)} body={t(`shortcuts.${name}.body`)}>
      {children}
      {notice && (
        <Banner
          icon={notice.icon}
          color={notice.color}
          title={t(`shortcuts.${name}.${notice.textKey}`)}
        />
      )}
      <Button
        variant="tinted"
        icon="plus"
        label={t(`shortcuts.${name}.add`)}
        onPress={() => requestAdd().then(setOutcome, () => setOutcome('unsupported'))}
      />
    </TopicCard>
  );
}

export function ShortcutsScreen() {
  const {t} = useTranslation();
  const {system} = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('shortcuts.title')} />
      <ScrollContent>
        <ShortcutCard name="widget" icon="widget" requestAdd={system.requestPinWidget}>
          <WidgetPreview />
        </ShortcutCard>
        <ShortcutCard name="tile" icon="toggle" requestAdd={system.requestAddTile}>
          <TilePreview />
        </ShortcutCard>
      </ScrollContent>
    </Screen>
  );
}
