import {GRADIENT_STOPS_BY_STYLE, OVERLAY_ALPHA} from '../constants/dotStyles';
import {getDotGeometry} from '../engine/geometry';

/** Returns null while the dot is smaller than one pixel. */
export function createOverlayView({coverage, driftX, driftY, config, deviceState}) {
  const {settings} = config;
  const geometry = getDotGeometry({coverage, driftX, driftY}, settings, deviceState.display);
  if (geometry.diameterPx === 0) return null;
  return {
    ...geometry,
    isTapBlocking: settings.tapBlocking,
    alpha: OVERLAY_ALPHA,
    gradientStops: GRADIENT_STOPS_BY_STYLE[settings.style],
  };
}
