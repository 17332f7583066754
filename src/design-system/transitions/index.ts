export * from './rowTransition';
export * from './stackTransitions';
