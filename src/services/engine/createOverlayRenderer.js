import {SECOND_MS} from '../../constants/time';
import {createChangeFilter} from '../../utils/createChangeFilter';
import {createOverlayView} from '../../views/overlayView';

const RECOVERY_DURATION_MS = SECOND_MS;

/** The dot never covers Sunspot or the purchase sheet, so both are always reachable. */
function isOverlayAllowed({status, deviceState, config}) {
  return status === 'active' && !deviceState.isActivityResumed && !config.isPurchaseInProgress;
}

export function createOverlayRenderer(bridge) {
  const sendView = createChangeFilter(bridge.renderOverlay);
  let wasAllowed = false;

  function playRecovery(snapshot) {
    const {coverageBefore, coverageAfter} = snapshot.lastBreak;
    const startView = createOverlayView({...snapshot, coverage: coverageBefore});
    if (startView === null || coverageAfter === coverageBefore) return;
    bridge.playOverlayRecovery({startView, durationMs: RECOVERY_DURATION_MS});
  }

  return (snapshot, {isUnlock}) => {
    const isAllowed = isOverlayAllowed(snapshot);
    if (wasAllowed && !isAllowed) bridge.cancelOverlayRecovery();
    if (isAllowed && isUnlock) playRecovery(snapshot);
    sendView(isAllowed ? createOverlayView(snapshot) : null);
    wasAllowed = isAllowed;
  };
}
