import {SECONDS_PER_MINUTE} from '../../constants/time';
import {getTranslator} from '../../localization/getTranslator';
import {createChangeFilter} from '../../utils/createChangeFilter';
import {createNotificationView, selectNotificationInput} from '../../views/notificationView';
import {createTileView, selectTileInput} from '../../views/tileView';
import {createWidgetView} from '../../views/widgetView';

/** Sends the notification, tile and widget views in one language, each only when it changes. */
function createViewSenders(bridge, translator) {
  const sendNotification = createChangeFilter(input =>
    bridge.renderNotification(createNotificationView(input, translator)),
  );
  const sendTile = createChangeFilter(input =>
    bridge.renderTile(createTileView(input, translator)),
  );
  const sendWidget = createChangeFilter(bridge.renderWidget);
  let widgetMinuteKey = null;

  return (snapshot, {isRoutine}) => {
    const {status, deviceState, todayStat} = snapshot;
    if (deviceState.isServiceRunning && status !== 'off') {
      sendNotification(selectNotificationInput(snapshot));
    }
    sendTile(selectTileInput(snapshot));

    const minuteKey = Math.floor(todayStat.screenSec / SECONDS_PER_MINUTE);
    if (!isRoutine || minuteKey !== widgetMinuteKey) {
      sendWidget(createWidgetView(snapshot, translator));
    }
    widgetMinuteKey = minuteKey;
  };
}

/** Every view is sent again when the service starts or stops, or the language changes. */
export function createSystemRenderer(bridge) {
  let current = null;

  return (snapshot, options) => {
    const translator = getTranslator(snapshot);
    const {isServiceRunning} = snapshot.deviceState;
    if (current?.translator !== translator || current.isServiceRunning !== isServiceRunning) {
      current = {translator, isServiceRunning, sendViews: createViewSenders(bridge, translator)};
    }
    current.sendViews(snapshot, options);
  };
}
