export const ArticleScreen = () => null;
