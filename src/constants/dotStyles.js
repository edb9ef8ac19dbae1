/** Android 12+ passes touches through an overlay window only if its alpha is at most 0.8. */
export const OVERLAY_ALPHA = 0.8;

const BLACK = '#000000';
const RIM = '#FFFFFF';
const CORONA_INNER = '#FFE2A8';
const CORONA_OUTER = '#FB8C1E';

/** Radial gradients from the centre (offset 0) to the edge. The rim shows the dot on dark apps. */
export const GRADIENT_STOPS_BY_STYLE = {
  solid: [
    {offset: 0, color: BLACK, opacity: 1},
    {offset: 0.975, color: BLACK, opacity: 1},
    {offset: 0.99, color: RIM, opacity: 0.35},
    {offset: 1, color: RIM, opacity: 0.2},
  ],
  soft: [
    {offset: 0, color: BLACK, opacity: 1},
    {offset: 0.55, color: BLACK, opacity: 1},
    {offset: 0.72, color: BLACK, opacity: 0.7},
    {offset: 0.9, color: '#606060', opacity: 0.24},
    {offset: 1, color: RIM, opacity: 0},
  ],
  corona: [
    {offset: 0, color: BLACK, opacity: 1},
    {offset: 0.72, color: BLACK, opacity: 1},
    {offset: 0.735, color: CORONA_INNER, opacity: 1},
    {offset: 0.79, color: CORONA_OUTER, opacity: 0.85},
    {offset: 0.88, color: CORONA_OUTER, opacity: 0.35},
    {offset: 1, color: CORONA_OUTER, opacity: 0},
  ],
};
