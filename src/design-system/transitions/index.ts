export * from './stackTransitions';
