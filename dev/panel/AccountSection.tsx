import { useState } from 'react';

import { DEMO_CREDENTIALS } from '../demo/demoCredentials';
import { SAMPLE_DIARIES } from '../demo/sampleDiaries';
import { PanelSection, type SectionProps } from './PanelSection';

export const AccountSection = ({ services }: SectionProps) => {
  const [errorMessage, setErrorMessage] = useState('');
  const signInToDemo = (): Promise<void> =>
    services.signIn(DEMO_CREDENTIALS).then(
      () => setErrorMessage(''),
      error => setErrorMessage(String(error)),
    );

  return (
    <PanelSection title="Account">
      <div className="row">
        <button onClick={signInToDemo}>Open the demo account</button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <p className="row">
        Throwaway samples:
        {Object.keys(SAMPLE_DIARIES).map(name => (
          <a key={name} href={`/?sample=${name}`}>
            {name}
          </a>
        ))}
        <a href="/">none</a>
      </p>
      <p>For a second phone, open this page in a private window.</p>
    </PanelSection>
  );
};
