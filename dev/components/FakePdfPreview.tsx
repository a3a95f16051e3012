export const FakePdfPreview = () => null;
