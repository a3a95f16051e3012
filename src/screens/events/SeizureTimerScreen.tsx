export const SeizureTimerScreen = () => null;
