import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/localDate';
import { PanelSection, type SectionProps } from './PanelSection';

const CLOCK_STEPS = {
  '−1 hour': -HOUR_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

export const ClockSection = observer(function ClockSection({ services }: SectionProps): ReactElement {
  const { clock, appLifecycle } = services;

  function moveClock(durationMs: number): void {
    clock.advanceTime(durationMs);
    appLifecycle.reopenApp();
  }

  return (
    <PanelSection title="Clock" isOpen>
      <output>
        {new Date(clock.state.nowMs).toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'short' })}
      </output>
      <div className="row">
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => moveClock(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => appLifecycle.reopenApp()}>Leave and reopen the app</button>
      </div>
    </PanelSection>
  );
});
