import type { ReactNode } from 'react';

import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { Introduction, type IntroductionProps } from './Introduction';
import { RequestError } from './RequestError';

type RequestFormProps = {
  title: string;
  introduction: IntroductionProps;
  submitLabel: string;
  onSubmit: () => void;
  isBusy: boolean;
  /** Shown above the button, where an open keyboard cannot hide it. */
  error?: Error | null;
  children?: ReactNode;
};

/** A screen whose form is sent to the server. */
export const RequestForm = ({
  title,
  introduction,
  submitLabel,
  onSubmit,
  isBusy,
  error = null,
  children,
}: RequestFormProps) => (
  <Screen
    title={title}
    surface="card"
    footer={
      <>
        <RequestError error={error} />
        <Button label={submitLabel} isBusy={isBusy} onPress={onSubmit} />
      </>
    }
  >
    <Introduction {...introduction} />
    {children}
  </Screen>
);
