import {getCoveragePct} from '../../utils/getCoveragePct';

/** The moment between switching on and the service's start is not a failure to show. */
export function selectDisplayedStatus({status, isServiceStarting}) {
  const isStarting = status === 'serviceStopped' && isServiceStarting;
  return isStarting || status === 'screenOff' ? 'active' : status;
}

/** Returns a key of `home.detail`. */
function getDetailName(status, {coverage, graceRemainingSec, deviceState}) {
  if (status === 'hidden' && deviceState.callType !== null) return 'call';
  if (status !== 'active') return status;
  if (coverage === 1) return 'totality';
  if (graceRemainingSec === 0) return 'growing';
  return coverage === 0 ? 'graceEmpty' : 'grace';
}

/** Selects only what the readout shows, so a tick that changes none of it renders nothing. */
export function selectReadoutState(snapshot) {
  const {settings, pace} = snapshot.config;
  const status = selectDisplayedStatus(snapshot);
  return {
    status,
    detailName: getDetailName(status, snapshot),
    coveragePct: getCoveragePct(snapshot.coverage),
    countdownSec: status === 'paused' ? snapshot.pauseRemainingSec : snapshot.graceRemainingSec,
    durationMin: snapshot.coverage === 1 ? pace.clearMin : snapshot.totalityMin,
    bedtimeEnd: status === 'active' && snapshot.isBedtimeBoostActive ? settings.bedEnd : null,
  };
}

export function selectSunState(snapshot) {
  return {
    status: selectDisplayedStatus(snapshot),
    coveragePct: getCoveragePct(snapshot.coverage),
    coverageBeforeBreak:
      snapshot.graceRemainingSec > 0 ? snapshot.lastBreak?.coverageBefore : undefined,
  };
}
