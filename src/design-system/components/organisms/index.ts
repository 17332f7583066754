export * from './BottomSheet';
export * from './ConfirmDialog';
export * from './Dock';
export * from './FloatingActionBar';
export * from './OptionSheet';
export * from './OverlayProvider';
export * from './ScreenHeader';
export * from './TabBar';
