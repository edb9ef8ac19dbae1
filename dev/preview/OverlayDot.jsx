function createGradient({gradientStops}) {
  const stops = gradientStops.map(
    ({offset, color, opacity}) => `rgb(from ${color} r g b / ${opacity}) ${offset * 100}%`,
  );
  return `radial-gradient(closest-side, ${stops.join(', ')})`;
}

/** Draws the last overlay view, and the recovery animation while one is playing. */
export function OverlayDot({device}) {
  const recovery = device.getOverlayRecovery();
  const view = device.getOverlayView() ?? (recovery && {...recovery.startView, diameterPx: 0});
  if (!view) return null;

  const {widthPx, heightPx} = device.system.display;
  const convertToWidthPct = lengthPx => `${(100 * lengthPx) / widthPx}%`;
  const style = {
    left: convertToWidthPct(view.centerXPx),
    top: `${(100 * view.centerYPx) / heightPx}%`,
    width: convertToWidthPct(view.diameterPx),
    opacity: view.alpha,
    background: createGradient(view),
    pointerEvents: view.isTapBlocking ? 'auto' : 'none',
    ...(recovery && {
      '--start-width': convertToWidthPct(recovery.startView.diameterPx),
      animation: `recovery ${recovery.durationMs}ms ease-out`,
    }),
  };
  return <div className="overlay-dot" data-testid="overlayDot" style={style} />;
}
