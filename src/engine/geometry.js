import {SETTING_OPTIONS} from '../constants/settings';
import {clamp} from '../utils/clamp';

export const ANCHOR_GRID_SIZE = 3;

/** "Screen width" is the shorter side, so rotation does not resize the dot. */
export function getScreenWidthPx({widthPx, heightPx}) {
  return Math.min(widthPx, heightPx);
}

export function getAnchorCell(anchor) {
  const index = SETTING_OPTIONS.anchor.indexOf(anchor);
  return {column: index % ANCHOR_GRID_SIZE, row: Math.floor(index / ANCHOR_GRID_SIZE)};
}

function getCenterPx({cellIndex, lengthPx, offsetPx, radiusPx}) {
  const anchorPx = ((cellIndex + 0.5) * lengthPx) / ANCHOR_GRID_SIZE;
  return clamp(anchorPx + offsetPx, radiusPx, lengthPx - radiusPx);
}

/** Returns the dot's circle, kept inside `display`. Drift is in fractions of the screen width. */
export function getDotGeometry({coverage, driftX, driftY}, settings, display) {
  const screenWidthPx = getScreenWidthPx(display);
  const diameterPx = Math.round((coverage * settings.maxSizePct * screenWidthPx) / 100);
  const radiusPx = diameterPx / 2;
  const driftScalePx = settings.drift ? screenWidthPx : 0;
  const {column, row} = getAnchorCell(settings.anchor);
  return {
    centerXPx: getCenterPx({
      cellIndex: column,
      lengthPx: display.widthPx,
      offsetPx: driftX * driftScalePx,
      radiusPx,
    }),
    centerYPx: getCenterPx({
      cellIndex: row,
      lengthPx: display.heightPx,
      offsetPx: driftY * driftScalePx,
      radiusPx,
    }),
    diameterPx,
  };
}
