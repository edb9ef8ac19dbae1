function Notification({device}) {
  const view = device.getNotificationView();
  if (view === null || !device.system.permissions.notifications)
    return <p className="surface">No notification</p>;
  return (
    <section className="surface" aria-label="Notification">
      <strong>{view.title}</strong>
      <span>{view.text}</span>
      <div>
        {view.actions.map(({type, label, isEnabled}) => (
          <button
            key={type}
            disabled={!isEnabled}
            onClick={() => device.tapNotificationAction(type)}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}

function Tile({device}) {
  const view = device.getTileView();
  if (view === null) return null;
  return (
    <button
      className="surface tile"
      aria-label="Tile"
      aria-pressed={view.isActive}
      onClick={() => device.tapTile()}
    >
      <strong>{view.label}</strong>
    </button>
  );
}

function Widget({device}) {
  const view = device.getWidgetView();
  if (view === null) return null;
  const ringStyle = {
    '--progress': `${view.goalProgress ?? 0}turn`,
    '--overflow': `${view.overflowProgress}turn`,
    '--coverage': `${view.coverage * 90}%`,
  };
  return (
    <button
      className="surface widget"
      aria-label="Widget"
      title={view.contentDescription}
      onClick={() => device.tapWidget()}
    >
      <span className="goal-ring" style={ringStyle} />
      <span className="widget-text">
        <span>{view.title}</span>
        <strong>{view.screenTimeText}</strong>
        <span>{view.goalText}</span>
        <span>{view.coverageText}</span>
      </span>
    </button>
  );
}

/** The notification, tile and widget, drawn from the view models that Kotlin receives. */
export function SystemSurfaces({device}) {
  return (
    <div className="surfaces" data-testid="systemSurfaces">
      <h2>Notification</h2>
      <Notification device={device} />
      <h2>Quick Settings tile</h2>
      <Tile device={device} />
      <h2>Widget</h2>
      <Widget device={device} />
    </div>
  );
}
