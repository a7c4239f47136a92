import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { SPEECH_FAILURES } from '../../src/services/SpeechRecognizer';
import { FAKE_SPEECH_LOCALES } from '../fakes/FakeSpeechRecognizer';
import { PanelSection, PanelSelect, type SectionProps } from './PanelSection';

const LOCALE_OPTIONS = [FAKE_SPEECH_LOCALES.join(' '), ...FAKE_SPEECH_LOCALES, 'none'];

export const SpeechSection = observer(function SpeechSection({ services }: SectionProps): ReactElement {
  const { speechRecognizer, appLifecycle } = services;
  const { state, activeRequest } = speechRecognizer;
  return (
    <PanelSection title="Speech">
      <label>
        Transcript
        <textarea
          rows={4}
          value={state.transcript}
          onChange={(event) => speechRecognizer.updateState({ transcript: event.target.value })}
        />
      </label>
      <PanelSelect
        label="On-device locales"
        values={LOCALE_OPTIONS}
        value={state.installedLocales.join(' ') || 'none'}
        onChange={(option) => {
          speechRecognizer.updateState({ installedLocales: option === 'none' ? [] : option.split(' ') });
          appLifecycle.reopenApp();
        }}
      />
      <PanelSelect
        label="Failure"
        values={['none', ...SPEECH_FAILURES]}
        value={state.failure ?? 'none'}
        onChange={(option) => speechRecognizer.updateState({ failure: option === 'none' ? null : option })}
      />
      <output>{activeRequest ? `Listening in ${activeRequest.localeTag}.` : 'The microphone is off.'}</output>
    </PanelSection>
  );
});
