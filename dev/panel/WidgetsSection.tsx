import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDeepLink } from '../../src/domain/deepLinks';
import { formatCountdown } from '../../src/domain/lessonTimer';
import { PanelSection, type SectionProps } from './PanelSection';
import './widgets.css';

const SHORTCUT_LABELS = [
  { target: 'next-lesson', label: 'Next lesson' },
  { target: 'new-note', label: 'New note' },
  { target: 'earnings', label: 'Earnings' },
] as const;

const WidgetPreview = observer(function WidgetPreview({ services }: SectionProps): ReactElement {
  const { currentEntry: entry, snapshot } = services.widgetBridge;
  if (!entry) return <p>No widget snapshot yet.</p>;
  const accentStyle = { color: snapshot?.accentColor.light };

  return (
    <div className="widget" role="group" aria-label="Widget">
      <button onClick={() => services.links.receiveUrl(entry.url)}>
        <b style={accentStyle}>{entry.heading}</b>
        <strong>{entry.lesson?.studentName ?? entry.emptyText}</strong>
        <span>{entry.lesson?.scheduleText}</span>
        <small>{entry.todayCountText}</small>
      </button>
      <div>
        {entry.laterLessons.map((lesson) => (
          <button key={lesson.url} onClick={() => services.links.receiveUrl(lesson.url)}>
            <span style={accentStyle}>{lesson.scheduleText}</span>
            <b>{lesson.studentName}</b>
          </button>
        ))}
      </div>
    </div>
  );
});

const CountdownPreview = observer(function CountdownPreview({ services }: SectionProps): ReactElement {
  const { state, remainingMs } = services.lessonCountdown;
  const { countdown } = state;
  if (!countdown) return <p>No countdown is running.</p>;

  return (
    <button
      className="countdown"
      style={{ background: countdown.accentColor.light }}
      onClick={() => services.links.receiveUrl(countdown.url)}
    >
      <span>
        <strong>{countdown.studentName}</strong>
        {countdown.pause || remainingMs > 0 ? countdown.statusText : countdown.finishedText}
      </span>
      <strong>{countdown.pause?.remainingTimeText ?? formatCountdown(remainingMs)}</strong>
    </button>
  );
});

export const WidgetsSection = observer(function WidgetsSection({ services }: SectionProps): ReactElement {
  const { widgetBridge } = services;

  return (
    <PanelSection title="Widgets and shortcuts">
      <WidgetPreview services={services} />
      <CountdownPreview services={services} />
      <div className="row">
        {SHORTCUT_LABELS.map(({ target, label }) => (
          <button key={target} onClick={() => widgetBridge.runShortcut(formatDeepLink({ target }))}>
            {label}
          </button>
        ))}
      </div>
      <output>Siri says: {widgetBridge.spokenEarningsText}</output>
      <details>
        <summary>Shared JSON</summary>
        <pre className="snapshot">{JSON.stringify(widgetBridge.snapshot, null, 2)}</pre>
      </details>
    </PanelSection>
  );
});
