export * from './ScreenTemplate';
export * from './ScrollTemplate';
