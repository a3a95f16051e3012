export const LearnScreen = () => null;
