import {DAY_MS, SECOND_MS} from '../../src/constants/time';

/** Returns the tile as Kotlin draws it, with the countdown or the stopped label applied. */
export function resolveTileView(view, {isServiceRunning, timestamp}) {
  if (view === null) return null;
  if (!isServiceRunning)
    return {...view, label: view.stoppedLabel, isActive: false, opensApp: true};
  const remainingMs = (view.pauseEndElapsedMs ?? 0) - timestamp.elapsedMs;
  if (remainingMs <= 0) return view;
  const remainingSec = Math.ceil(remainingMs / SECOND_MS);
  const countdown = `${Math.floor(remainingSec / 60)}:${String(remainingSec % 60).padStart(2, '0')}`;
  return {...view, label: view.countdownTemplate.replace('{remaining}', countdown)};
}

/** Returns the widget as Kotlin draws it: `expiredView` on any other local date. */
export function resolveWidgetView(view, {timestamp: {wallClockMs, utcOffsetMs}}) {
  if (view === null) return null;
  const remainingMs = view.expiresAtMs + view.utcOffsetMs - (wallClockMs + utcOffsetMs);
  return remainingMs > 0 && remainingMs <= DAY_MS ? view : {...view, ...view.expiredView};
}
