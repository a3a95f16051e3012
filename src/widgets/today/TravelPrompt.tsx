export const TravelPrompt = () => null;
