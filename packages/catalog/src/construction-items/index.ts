export * from './constructionItems';
