export const FakeWebPage = () => null;
