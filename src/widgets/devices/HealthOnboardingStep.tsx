import { useEffect } from 'react';

export const HealthOnboardingStep = ({ onDone }: { onDone: () => void }) => {
  useEffect(() => onDone(), [onDone]);
  return null;
};
