export * from './components/atoms';
export * from './components/molecules';
export * from './components/organisms';
export * from './components/templates';
export * from './haptics';
export * from './hooks';
export * from './tokens';
export * from './transitions';
