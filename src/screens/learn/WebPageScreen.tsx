export const WebPageScreen = () => null;
