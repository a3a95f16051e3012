export const HealthOnboardingStep = () => null;
